import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Menu from 'lucide-react-native/icons/menu';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BRAND } from '../brand.ts';
import { SignInScreen } from '../features/account/sign-in.tsx';
import { CartScreen } from '../features/cart/cart-screen.tsx';
import { useCart } from '../features/cart/cart.ts';
import { CategoriesScreen } from '../features/catalog/categories-screen.tsx';
import { CategoryScreen, TopicScreen } from '../features/catalog/list-screens.tsx';
import { ProductScreen } from '../features/catalog/product-screen.tsx';
import { CheckoutScreen } from '../features/checkout/checkout-screen.tsx';
import { HomeScreen } from '../features/home/home-screen.tsx';
import { MoreScreen, TermsScreen } from '../features/more/more-screens.tsx';
import { OrderScreen, OrdersScreen } from '../features/orders/order-screens.tsx';
import { LiveScreen } from '../features/tv/live-screen.tsx';
import { defineTexts } from '../platform/language.ts';
import { FONTS, TYPE, useColours } from '../ui/theme.ts';
import { LINKING, type StackParams, type TabParams } from './routes.ts';

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();
const TAB_BAR_HEIGHT = 64;

const useTitles = defineTexts({
  home: ['Start', 'Home'],
  cart: ['Warenkorb', 'Cart'],
  more: ['Mehr', 'More'],
  back: ['Zurück', 'Back'],
  product: ['Artikel', 'Product'],
  account: ['Ihr Konto', 'Your account'],
  checkout: ['Kasse', 'Checkout'],
  order: ['Bestellung', 'Order'],
  orders: ['Meine Bestellungen', 'My orders'],
  terms: ['AGB', 'Terms'],
});

function tab(title: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color }) => <Icon color={color} /> };
}

function Tabs(): ReactElement {
  const t = useTitles();
  const colours = useColours();
  const { bottom } = useSafeAreaInsets();
  const units = useCart().data?.lines.reduce((sum, line) => sum + line.quantity, 0);
  return (
    <Tab.Navigator
      screenOptions={{
        headerTitleAlign: 'left',
        headerTitleStyle: TYPE.display,
        headerShadowVisible: false,
        headerStyle: { backgroundColor: colours.ground },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        tabBarInactiveTintColor: colours.muted,
        tabBarLabelStyle: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
        tabBarBadgeStyle: { backgroundColor: colours.accent, color: colours.onAccent },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={{ ...tab(t.home, House), headerTitle: BRAND.name, headerTintColor: colours.accent }}
      />
      <Tab.Screen name="Shop" component={CategoriesScreen} options={tab('Shop', LayoutGrid)} />
      <Tab.Screen name="TV" component={LiveScreen} options={tab('TV', Tv)} />
      <Tab.Screen
        name="Cart"
        component={CartScreen}
        options={{ ...tab(t.cart, ShoppingBag), tabBarBadge: units || undefined }}
      />
      <Tab.Screen name="More" component={MoreScreen} options={tab(t.more, Menu)} />
    </Tab.Navigator>
  );
}

export function Navigator(): ReactElement {
  const t = useTitles();
  const { accent, ground, surface, text, line } = useColours();
  const theme = {
    ...DefaultTheme,
    colors: { primary: accent, background: ground, card: surface, text, border: line, notification: accent },
  };
  return (
    <NavigationContainer theme={theme} linking={LINKING}>
      <Stack.Navigator screenOptions={{ headerTitleStyle: TYPE.title, headerBackTitle: t.back }}>
        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false, title: BRAND.name }} />
        <Stack.Screen name="Category" component={CategoryScreen} options={{ title: 'Shop' }} />
        <Stack.Screen name="Topic" component={TopicScreen} options={{ title: BRAND.name }} />
        <Stack.Screen name="Product" component={ProductScreen} options={{ title: t.product }} />
        <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: t.account }} />
        <Stack.Screen name="Checkout" component={CheckoutScreen} options={{ title: t.checkout }} />
        <Stack.Screen name="Order" component={OrderScreen} options={{ title: t.order }} />
        <Stack.Screen name="Orders" component={OrdersScreen} options={{ title: t.orders }} />
        <Stack.Screen name="Terms" component={TermsScreen} options={{ title: t.terms }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

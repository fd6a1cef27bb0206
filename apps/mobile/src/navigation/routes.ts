import { useNavigation, type LinkingOptions, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = Record<'Home' | 'Shop' | 'TV' | 'Cart' | 'More', undefined>;

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  Category: { id?: string };
  Topic: { id: string };
  Product: { id: string };
  SignIn: undefined;
  Checkout: undefined;
  Order: { id: string };
  Orders: undefined;
  Terms: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export const useGo = (): NativeStackNavigationProp<StackParams> => useNavigation();

export const LINKING: LinkingOptions<StackParams> = {
  prefixes: ['aurelia://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Shop: 'shop', TV: 'tv', Cart: 'cart', More: 'more' } },
      Category: 'category/:id?',
      Topic: 'topic/:id',
      Product: 'product/:id',
      SignIn: 'sign-in',
      Checkout: 'checkout',
      Order: 'orders/:id',
      Orders: 'orders',
      Terms: 'terms',
    },
  },
};

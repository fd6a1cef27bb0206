import { getProduct, type Product } from '@shop/contract/catalog';
import { maxQuantity } from '@shop/rules/cart-lines';
import { estimateDelivery } from '@shop/rules/working-days';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useGo, type ScreenProps } from '../../navigation/routes.ts';
import { callAsGuest, serverNow } from '../../platform/api.ts';
import { Button, Stepper } from '../../ui/controls.tsx';
import { Screen } from '../../ui/layout.tsx';
import { Price } from '../../ui/price.tsx';
import { Notice, Waiting } from '../../ui/states.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { useUiTexts } from '../../ui/texts.ts';
import { useCart, useChangeCart } from '../cart/cart.ts';
import { DeliveryDates } from '../cart/summary.tsx';
import { OptionPickers, Pictures, ProductFacts, type Chosen } from './product-sections.tsx';
import { useCatalogTexts } from './texts.ts';

const LOW_STOCK = 5;

function ProductPage({ product }: { product: Product }): ReactElement {
  const t = useCatalogTexts();
  const ui = useUiTexts();
  const go = useGo();
  const add = useChangeCart();
  const [today] = useState(() => new Date(serverNow()));
  const [wanted, setWanted] = useState(1);
  const [chosen, setChosen] = useState<Chosen>(() =>
    product.optionNames.map((_, index) => {
      const values = new Set(product.variants.map(({ optionValues }) => optionValues[index]));
      return values.size === 1 ? [...values][0] : undefined;
    }),
  );
  const inCart = useCart().data?.lines.filter(({ productId }) => productId === product.id) ?? [];
  const variant = product.variants.find(({ optionValues }) =>
    optionValues.every((value, index) => value === chosen[index]),
  );
  const stock =
    (variant?.stock ?? 0) - (inCart.find(({ variantId }) => variantId === variant?.id)?.quantity ?? 0);
  const max = maxQuantity(
    { stock, maxPerOrder: product.maxPerOrder },
    inCart.reduce((sum, line) => sum + line.quantity, 0),
  );
  const quantity = Math.max(1, Math.min(wanted, max));
  const missing = product.optionNames.filter((_, index) => chosen[index] === undefined);

  function obstacleOf(): string | undefined {
    if (!product.active) return t.withdrawn;
    if (product.inStock && missing.length > 0) return `${t.choose} ${missing.join(', ')}`;
    if (!variant?.stock) return ui.soldOut;
    return max === 0 ? t.atLimit : undefined;
  }
  const obstacle = obstacleOf();

  const action = add.isSuccess ? (
    <>
      <Text role="status" colour="success">
        {t.added}
      </Text>
      <Button label={t.toCart} onPress={() => go.popTo('Tabs', { screen: 'Cart' })} />
    </>
  ) : (
    <>
      {add.isError && <Notice />}
      {obstacle && <Text>{obstacle}</Text>}
      <Button
        label={t.add}
        busy={add.isPending}
        disabled={obstacle !== undefined}
        onPress={() =>
          variant &&
          add.mutate((lines) => [...lines, { productId: product.id, variantId: variant.id, quantity }])
        }
      />
    </>
  );
  return (
    <Screen action={action}>
      <Pictures paths={product.imagePaths} />
      <View>
        <Heading>{product.title}</Heading>
        <Text colour="muted">{`${ui.itemNo} ${product.itemNo}`}</Text>
      </View>
      <Price of={variant ?? product} large />
      <OptionPickers
        product={product}
        chosen={chosen}
        onChange={(next) => {
          setChosen(next);
          add.reset();
        }}
      />
      {variant && !obstacle && (
        <>
          <Stepper
            value={quantity}
            max={max}
            onChange={(next) => {
              setWanted(next);
              add.reset();
            }}
          />
          <Text colour={variant.stock > LOW_STOCK ? 'success' : 'warning'}>
            {variant.stock > LOW_STOCK ? t.inStock : t.left(variant.stock)}
          </Text>
          <DeliveryDates {...estimateDelivery(today, [product.deliveryDays])} />
        </>
      )}
      <ProductFacts product={product} />
    </Screen>
  );
}

export function ProductScreen({ route: { params } }: ScreenProps<'Product'>): ReactElement {
  const product = useQuery({
    queryKey: ['product', params.id],
    queryFn: () => callAsGuest(getProduct, { params }),
  });
  return product.data ? <ProductPage key={params.id} product={product.data} /> : <Waiting query={product} />;
}

import { useFocusEffect } from '@react-navigation/native';
import { lineKey, type Line } from '@shop/rules/cart-lines';
import { missingForFreeShipping } from '@shop/rules/totals';
import { useCallback, type ReactElement } from 'react';
import { useGo } from '../../navigation/routes.ts';
import { Button, Stepper } from '../../ui/controls.tsx';
import { Row, Screen } from '../../ui/layout.tsx';
import { useEuro } from '../../ui/price.tsx';
import { Notice, Waiting } from '../../ui/states.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { useShop } from '../more/shop-query.ts';
import { useCart, useChangeCart } from './cart.ts';
import { LineCard, TotalsCard } from './summary.tsx';
import { useCartTexts } from './texts.ts';

export function CartScreen(): ReactElement {
  const t = useCartTexts();
  const go = useGo();
  const euro = useEuro();
  const query = useCart();
  const change = useChangeCart();
  const methods = useShop().data?.paymentMethods ?? [];
  const { data: cart, refetch } = query;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  if (!cart) return <Waiting query={query} />;
  if (cart.lines.length === 0) {
    return (
      <Screen aboveTabs>
        <Heading>{t.empty}</Heading>
        <Button label={t.toHome} onPress={() => go.navigate('Tabs', { screen: 'Home' })} />
      </Screen>
    );
  }

  function addUnits(target: Line, units: number): void {
    change.mutate((lines) =>
      lines.map((line) =>
        lineKey(line) === lineKey(target) ? { ...line, quantity: Math.max(1, line.quantity + units) } : line,
      ),
    );
  }
  const missing = missingForFreeShipping(cart.subtotalCents);
  const action = (
    <>
      {change.isError && <Notice />}
      <Button
        label={t.checkout}
        disabled={change.isPending || cart.lines.some((line) => line.problem)}
        onPress={() => go.navigate('Checkout')}
      />
    </>
  );
  return (
    <Screen aboveTabs action={action}>
      {cart.lines.map((line) => (
        <LineCard key={lineKey(line)} line={line}>
          {line.problem && <Notice>{line.maxQuantity === 0 ? t.soldOut : t.short(line.maxQuantity)}</Notice>}
          <Row style={{ justifyContent: 'space-between', flexWrap: 'wrap' }}>
            <Stepper
              value={line.quantity}
              max={line.maxQuantity}
              onChange={(quantity) => addUnits(line, quantity - line.quantity)}
            />
            <Button
              quiet
              label={t.remove}
              onPress={() =>
                change.mutate((lines) => lines.filter((other) => lineKey(other) !== lineKey(line)))
              }
            />
          </Row>
        </LineCard>
      ))}
      {missing > 0 && <Text>{t.toFreeShipping(euro(missing))}</Text>}
      <TotalsCard totals={cart} />
      <Text
        kind="note"
        colour="muted"
      >{`${t.area} ${methods.map((method) => (method === 'card' ? t.card : `${t.invoice} (${t.ifEligible})`)).join(', ')}`}</Text>
    </Screen>
  );
}

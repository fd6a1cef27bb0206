import type { Cart } from '@shop/contract/cart';
import { ApiError } from '@shop/contract/client';
import { combineLines, lineKey } from '@shop/rules/cart-lines';
import { pointsFor } from '@shop/rules/totals';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useGo } from '../../navigation/routes.ts';
import { queryClient } from '../../platform/api.ts';
import { Button, Choice } from '../../ui/controls.tsx';
import { Card } from '../../ui/layout.tsx';
import { Notice } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { reloadCustomerData } from '../account/session.ts';
import { DeliveryDates, LineCard, TotalsCard } from '../cart/summary.tsx';
import { useCartTexts } from '../cart/texts.ts';
import { sendOrder } from './place-order.ts';
import { addressText, Step, type StepProps } from './steps.tsx';
import { useCheckoutTexts } from './texts.ts';

export function ReviewStep({
  customer,
  shop,
  cart,
  draft,
  change,
}: StepProps & { cart: Cart }): ReactElement {
  const t = useCheckoutTexts();
  const names = useCartTexts();
  const go = useGo();
  const [accepted, setAccepted] = useState<{ version: string | null }>();
  const [hasTried, setHasTried] = useState(false);
  const hasAccepted = accepted?.version === shop.termsVersion;
  const { deliveryAddressId, paymentMethod = 'card' } = draft;
  const loyaltyNumber = draft.loyaltyNumber.trim() || undefined;
  const address = customer.addresses.find(({ id }) => id === deliveryAddressId);
  const order = useMutation({
    mutationFn: () =>
      sendOrder({
        lines: combineLines(cart.lines),
        expectedTotalCents: cart.totalCents,
        paymentMethod,
        deliveryAddressId,
        loyaltyNumber,
        termsAccepted: true,
        termsVersion: shop.termsVersion ?? undefined,
      }),
    onSuccess({ id }) {
      go.replace('Order', { id });
      void reloadCustomerData();
    },
    // After a refusal, the screen shows the prices, stock and terms that now hold.
    onError: (error) => error instanceof ApiError && queryClient.invalidateQueries(),
  });
  const code = order.error instanceof ApiError ? order.error.code : undefined;

  // It ends the page instead of floating: § 312j BGB wants goods, costs and delivery directly above the button.
  const action =
    cart.lines.length === 0 || cart.lines.some((line) => line.problem) ? (
      <>
        <Notice>{t.short}</Notice>
        <Button label={t.toCart} onPress={() => go.popTo('Tabs', { screen: 'Cart' })} />
      </>
    ) : (
      <>
        {order.isError && (
          <Notice>{code === 'price_changed' || code === 'terms_changed' ? t[code] : undefined}</Notice>
        )}
        {hasTried && !hasAccepted && <Notice>{t.acceptFirst}</Notice>}
        <Choice
          role="checkbox"
          label={t.accept}
          chosen={hasAccepted}
          onPress={() => setAccepted(hasAccepted ? undefined : { version: shop.termsVersion })}
        />
        <Button
          label={t.buy}
          busy={order.isPending}
          onPress={() => (hasAccepted ? order.mutate() : setHasTried(true))}
        />
      </>
    );
  return (
    <Step draft={draft}>
      {cart.lines.map((line) => (
        <LineCard key={lineKey(line)} line={line}>
          <Text kind="note" colour="muted">
            {line.summary}
          </Text>
        </LineCard>
      ))}
      <TotalsCard totals={cart} />
      {loyaltyNumber && <Text colour="success">{t.points(pointsFor(cart.subtotalCents))}</Text>}
      <Card>
        {cart.delivery && <DeliveryDates {...cart.delivery} />}
        {address && <Text>{addressText(address)}</Text>}
        <Text>{`${t.payment}: ${names[paymentMethod]}`}</Text>
      </Card>
      {action}
      {shop.termsVersion && <Button quiet label={t.readTerms} onPress={() => go.navigate('Terms')} />}
      <Button quiet label={t.back} onPress={() => change({ step: 'payment' })} />
    </Step>
  );
}

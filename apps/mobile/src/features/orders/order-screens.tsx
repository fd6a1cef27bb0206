import { checkPayment, listOrders, type Order } from '@shop/contract/orders';
import { lineKey } from '@shop/rules/cart-lines';
import { formatDate } from '@shop/rules/formats';
import { useEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useLanguage } from '../../platform/language.ts';
import { Button, LinkCard } from '../../ui/controls.tsx';
import { Card, Screen } from '../../ui/layout.tsx';
import { useEuro } from '../../ui/price.tsx';
import { Notice, Waiting } from '../../ui/states.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { callAsCustomer, reloadCustomerData, useCustomerQuery, useSession } from '../account/session.ts';
import { SignIn } from '../account/sign-in.tsx';
import { DeliveryDates, LineCard, TotalsCard } from '../cart/summary.tsx';
import { CardForm } from './card-form.tsx';
import { useOrderTexts } from './texts.ts';

/** In threes, to be read out on the phone. */
const spoken = (orderNo: string): string => orderNo.replace(/\d{3}(?=\d)/g, '$& ');

function InvoiceCard({
  invoice: { account, dueOn, reference },
}: {
  invoice: NonNullable<Order['invoice']>;
}): ReactElement {
  const t = useOrderTexts();
  const lines = [
    `${t.transfer} ${formatDate(dueOn, useLanguage())}`,
    ...Object.values(account ?? {}),
    `${t.reference}: ${reference}`,
  ];
  return (
    <Card>
      <Text selectable>{lines.join('\n')}</Text>
    </Card>
  );
}

export function OrderScreen({ route: { params }, navigation }: ScreenProps<'Order'>): ReactElement {
  const t = useOrderTexts();
  const { customerId } = useSession();
  const query = useCustomerQuery(['order', params.id], () => callAsCustomer(checkPayment, { params }));
  const order = query.data;
  // A new status may have changed the cart on the server.
  useEffect(() => void (order?.status && reloadCustomerData()), [order?.status]);

  if (!customerId) return <SignIn />;
  if (!order) return <Waiting query={query} />;
  if (order.status === 'pending_payment' && order.payment)
    return <CardForm order={order} payment={order.payment} />;
  const hasFailed = order.status === 'payment_failed';
  const isAccepted = order.status === 'paid' || order.status === 'processing';
  const action = hasFailed ? (
    <Button label={t.again} onPress={() => navigation.replace('Checkout')} />
  ) : (
    <Button label={t.toHome} onPress={() => navigation.popTo('Tabs', { screen: 'Home' })} />
  );
  return (
    <Screen action={action}>
      <Heading kind="display">{isAccepted ? t.thanks : t[order.status]}</Heading>
      {hasFailed && <Notice>{t.refused}</Notice>}
      <Card>
        <Text colour="muted">{t.orderNo}</Text>
        <Text kind="display" selectable>
          {spoken(order.orderNo)}
        </Text>
        {isAccepted && (
          <>
            <Text kind="lead" colour="success">
              {t[order.status]}
            </Text>
            <DeliveryDates {...order.delivery} />
          </>
        )}
      </Card>
      {order.invoice && order.status !== 'cancelled' && <InvoiceCard invoice={order.invoice} />}
      {order.lines.map((line) => (
        <LineCard key={lineKey(line)} line={line} />
      ))}
      <TotalsCard totals={order} />
    </Screen>
  );
}

export function OrdersScreen({ navigation }: ScreenProps<'Orders'>): ReactElement {
  const t = useOrderTexts();
  const euro = useEuro();
  const { customerId } = useSession();
  const orders = useCustomerQuery(['orders'], () => callAsCustomer(listOrders));
  if (!customerId) return <SignIn />;
  if (!orders.data) return <Waiting query={orders} />;
  return (
    <Screen>
      {orders.data.items.length === 0 && <Text>{t.none}</Text>}
      {orders.data.items.map(({ id, orderNo, status, totalCents }) => (
        <LinkCard key={id} onPress={() => navigation.navigate('Order', { id })}>
          <Text kind="lead">{spoken(orderNo)}</Text>
          <Text colour="muted">{`${t[status]} · ${euro(totalCents)}`}</Text>
        </LinkCard>
      ))}
    </Screen>
  );
}

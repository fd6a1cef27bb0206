import { useEffect, useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Waiting } from '../../ui/states.tsx';
import { useCustomer, useSession } from '../account/session.ts';
import { SignIn } from '../account/sign-in.tsx';
import { useCart } from '../cart/cart.ts';
import { useShop } from '../more/shop-query.ts';
import { recoverOrder } from './place-order.ts';
import { ReviewStep } from './review-step.tsx';
import { AddressStep, PaymentStep, type Draft } from './steps.tsx';

export function CheckoutScreen({ navigation }: ScreenProps<'Checkout'>): ReactElement {
  const { customerId } = useSession();
  const customer = useCustomer();
  const shop = useShop();
  const cart = useCart();
  const [draft, setDraft] = useState<Draft>({ step: 'address', loyaltyNumber: '' });

  useEffect(() => {
    // If this fails, the stored key still keeps the next attempt from making a second order.
    if (customerId)
      recoverOrder().then(
        (order) => order && navigation.replace('Order', { id: order.id }),
        () => undefined,
      );
  }, [customerId, navigation]);

  if (!customerId) return <SignIn />;
  if (!customer.data) return <Waiting query={customer} />;
  if (!shop.data) return <Waiting query={shop} />;
  if (!cart.data) return <Waiting query={cart} />;
  const props = {
    customer: customer.data,
    shop: shop.data,
    draft,
    change: (changes: Partial<Draft>) => setDraft({ ...draft, ...changes }),
  };
  if (draft.step === 'address') return <AddressStep {...props} />;
  return draft.step === 'payment' ? <PaymentStep {...props} /> : <ReviewStep {...props} cart={cart.data} />;
}

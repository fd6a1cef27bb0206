import type { Customer } from '@shop/contract/accounts';
import type { PostalAddress } from '@shop/contract/addresses';
import type { PaymentMethod, Shop } from '@shop/contract/shop';
import { readLoyaltyNumber } from '@shop/rules/loyalty-number';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Choice } from '../../ui/controls.tsx';
import { Field } from '../../ui/field.tsx';
import { Card, Screen } from '../../ui/layout.tsx';
import { Notice } from '../../ui/states.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { DeliveryAddressForm } from '../account/address-form.tsx';
import { useAccountTexts } from '../account/texts.ts';
import { useCartTexts } from '../cart/texts.ts';
import { useCheckoutTexts } from './texts.ts';

export const STEPS = ['address', 'payment', 'review'] as const;

export interface Draft {
  step: (typeof STEPS)[number];
  deliveryAddressId?: string;
  paymentMethod?: PaymentMethod;
  loyaltyNumber: string;
}

export interface StepProps {
  customer: Customer;
  shop: Shop;
  draft: Draft;
  change: (changes: Partial<Draft>) => void;
}

export function addressText({ recipient, addition, street, houseNo, postcode, city }: PostalAddress): string {
  return [recipient, addition, `${street} ${houseNo}`, `${postcode} ${city}`].filter(Boolean).join('\n');
}

export function Step({
  draft,
  action,
  children,
}: {
  draft: Draft;
  action?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const t = useCheckoutTexts();
  return (
    <Screen action={action}>
      <View>
        <Text colour="muted">{t.step(STEPS.indexOf(draft.step) + 1)}</Text>
        <Heading kind="display">{t[draft.step]}</Heading>
      </View>
      {children}
    </Screen>
  );
}

export function AddressStep({ customer: { addresses }, draft, change }: StepProps): ReactElement {
  const t = useCheckoutTexts();
  const account = useAccountTexts();
  const [isAdding, setIsAdding] = useState(false);
  const billing = addresses.find(({ kind }) => kind === 'billing');
  const deliveryAddressId = draft.deliveryAddressId ?? billing?.id;
  function choose(id: string): void {
    setIsAdding(false);
    change({ deliveryAddressId: id });
  }
  return (
    <Step
      draft={draft}
      action={
        <Button
          label={t.next}
          disabled={isAdding}
          onPress={() => change({ step: 'payment', deliveryAddressId })}
        />
      }
    >
      {billing && (
        <Card>
          <Text kind="lead">{account.billingAddress}</Text>
          <Text>{addressText(billing)}</Text>
        </Card>
      )}
      <Heading>{t.deliverTo}</Heading>
      {addresses.map((address) => (
        <Choice
          key={address.id}
          role="radio"
          label={addressText(address)}
          chosen={!isAdding && address.id === deliveryAddressId}
          onPress={() => choose(address.id)}
        />
      ))}
      <Choice role="radio" label={t.otherAddress} chosen={isAdding} onPress={() => setIsAdding(true)} />
      {isAdding && <DeliveryAddressForm onSaved={choose} />}
    </Step>
  );
}

export function PaymentStep({ customer, shop, draft, change }: StepProps): ReactElement {
  const t = useCheckoutTexts();
  const names = useCartTexts();
  const [hasTried, setHasTried] = useState(false);
  const methods = shop.paymentMethods.filter((method) => method === 'card' || customer.invoiceEligible);
  const paymentMethod = methods.find((method) => method === draft.paymentMethod) ?? methods[0];
  const problem = draft.loyaltyNumber.trim() ? readLoyaltyNumber(draft.loyaltyNumber).problem : undefined;
  const next = (): void => (problem ? setHasTried(true) : change({ step: 'review', paymentMethod }));
  return (
    <Step draft={draft} action={<Button label={t.next} disabled={!paymentMethod} onPress={next} />}>
      {methods.map((method) => (
        <Choice
          key={method}
          role="radio"
          label={names[method]}
          chosen={method === paymentMethod}
          onPress={() => change({ paymentMethod: method })}
        />
      ))}
      {!paymentMethod && <Notice>{`${t.noWayToPay} ${shop.contact.orderHotline ?? ''}`}</Notice>}
      {shop.loyalty && (
        <Field
          label={t.loyalty}
          inputMode="numeric"
          maxLength={40}
          value={draft.loyaltyNumber}
          error={hasTried ? problem : undefined}
          onChangeText={(loyaltyNumber) => change({ loyaltyNumber })}
        />
      )}
      <Button quiet label={t.back} onPress={() => change({ step: 'address' })} />
    </Step>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { addDeliveryAddress } from '@shop/contract/accounts';
import { deliveryAddressInputSchema } from '@shop/contract/addresses';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm, type Control, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import { Button } from '../../ui/controls.tsx';
import { FormField } from '../../ui/field.tsx';
import { Notice } from '../../ui/states.tsx';
import { callAsCustomer, reloadCustomerData } from './session.ts';
import { useAccountTexts } from './texts.ts';

export function AddressFields<Values extends FieldValues, Output>({
  control,
  prefix = '',
}: {
  control: Control<Values, unknown, Output>;
  prefix?: string;
}): ReactElement {
  const t = useAccountTexts();
  const name = (field: string): Path<Values> => (prefix + field) as Path<Values>;
  return (
    <>
      <FormField control={control} name={name('street')} label={t.street} autoComplete="address-line1" />
      <FormField control={control} name={name('houseNo')} label={t.houseNo} />
      <FormField
        control={control}
        name={name('postcode')}
        label={t.postcode}
        autoComplete="postal-code"
        inputMode="numeric"
      />
      <FormField control={control} name={name('city')} label={t.city} textContentType="addressCity" />
    </>
  );
}

export function DeliveryAddressForm({ onSaved }: { onSaved: (addressId: string) => void }): ReactElement {
  const t = useAccountTexts();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(deliveryAddressInputSchema) });
  const save = useMutation({
    mutationFn: (body: z.output<typeof deliveryAddressInputSchema>) =>
      callAsCustomer(addDeliveryAddress, { body }),
    onSuccess: ({ id }) => reloadCustomerData().then(() => onSaved(id)),
  });
  return (
    <>
      <FormField control={control} name="recipient" label={t.recipient} autoComplete="name" />
      <AddressFields control={control} />
      {save.isError && <Notice />}
      <Button
        quiet
        label={t.saveAddress}
        busy={save.isPending}
        onPress={handleSubmit((body) => save.mutate(body))}
      />
    </>
  );
}

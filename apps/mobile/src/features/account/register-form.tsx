import { zodResolver } from '@hookform/resolvers/zod';
import { register, registrationSchema, SALUTATIONS } from '@shop/contract/accounts';
import { ApiError } from '@shop/contract/client';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { callAsGuest } from '../../platform/api.ts';
import { useLanguage } from '../../platform/language.ts';
import { Button, Chip, Chips } from '../../ui/controls.tsx';
import { EMAIL_INPUT, FieldError, FormField, showFieldProblems } from '../../ui/field.tsx';
import { Screen } from '../../ui/layout.tsx';
import { Notice } from '../../ui/states.tsx';
import { Heading } from '../../ui/text.tsx';
import { AddressFields } from './address-form.tsx';
import { keepSession } from './session.ts';
import { useAccountTexts } from './texts.ts';

export function RegisterForm({ onHasAccount }: { onHasAccount: () => void }): ReactElement {
  const t = useAccountTexts();
  const language = useLanguage();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: { language },
  });
  const {
    field: { value: salutation, onChange },
    fieldState,
  } = useController({ control, name: 'salutation' });
  const submit = useMutation({
    mutationFn: (body: z.output<typeof registrationSchema>) =>
      callAsGuest(register, { body }).then(keepSession),
    onError(error) {
      if (error instanceof ApiError && error.code === 'email_taken')
        setError('email', { message: error.code });
      showFieldProblems(error, setError);
    },
  });
  const hasFaults = Object.keys(formState.errors).length > 0;
  const isUnavailable =
    submit.error && !(submit.error instanceof ApiError && [409, 422].includes(submit.error.status));
  const action = (
    <>
      {(hasFaults || isUnavailable) && <Notice>{hasFaults ? t.checkFields : t.unavailable}</Notice>}
      <Button
        label={t.register}
        busy={submit.isPending}
        onPress={handleSubmit((body) => submit.mutate(body))}
      />
    </>
  );
  return (
    <Screen action={action}>
      <Heading>{t.register}</Heading>
      <Chips label={t.salutation}>
        {SALUTATIONS.map((one) => (
          <Chip key={one} label={t[one]} chosen={one === salutation} onPress={() => onChange(one)} />
        ))}
      </Chips>
      <FieldError code={fieldState.error?.message} />
      <FormField control={control} name="firstName" label={t.firstName} autoComplete="given-name" />
      <FormField control={control} name="lastName" label={t.lastName} autoComplete="family-name" />
      <FormField
        control={control}
        name="birthDate"
        label={t.birthDate}
        keyboardType="numbers-and-punctuation"
      />
      <FormField control={control} name="email" label={t.email} {...EMAIL_INPUT} />
      <FormField
        control={control}
        name="password"
        label={t.newPassword}
        autoComplete="new-password"
        autoCapitalize="none"
        secureTextEntry
      />
      <Heading>{t.billingAddress}</Heading>
      <AddressFields control={control} prefix="billingAddress." />
      <Button quiet label={t.hasAccount} onPress={onHasAccount} />
    </Screen>
  );
}

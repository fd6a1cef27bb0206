import { zodResolver } from '@hookform/resolvers/zod';
import { credentialsSchema, logIn } from '@shop/contract/accounts';
import { ApiError } from '@shop/contract/client';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import type { ScreenProps } from '../../navigation/routes.ts';
import { callAsGuest } from '../../platform/api.ts';
import { Button } from '../../ui/controls.tsx';
import { EMAIL_INPUT, FormField } from '../../ui/field.tsx';
import { Screen } from '../../ui/layout.tsx';
import { Notice } from '../../ui/states.tsx';
import { Heading } from '../../ui/text.tsx';
import { RegisterForm } from './register-form.tsx';
import { keepSession, useSession } from './session.ts';
import { useAccountTexts } from './texts.ts';

/** A screen that needs a customer shows this in its place, and so keeps its state through a new sign-in. */
export function SignIn(): ReactElement {
  const t = useAccountTexts();
  const [isNew, setIsNew] = useState(false);
  const { control, handleSubmit } = useForm({ resolver: zodResolver(credentialsSchema) });
  const signIn = useMutation({
    mutationFn: (body: z.output<typeof credentialsSchema>) => callAsGuest(logIn, { body }).then(keepSession),
  });
  const submit = handleSubmit((body) => signIn.mutate(body));
  if (isNew) return <RegisterForm onHasAccount={() => setIsNew(false)} />;
  return (
    <Screen>
      <Heading>{t.signIn}</Heading>
      <FormField control={control} name="email" label={t.email} {...EMAIL_INPUT} />
      <FormField
        control={control}
        name="password"
        label={t.password}
        autoComplete="current-password"
        autoCapitalize="none"
        secureTextEntry
        onSubmitEditing={() => submit()}
      />
      {signIn.error && (
        <Notice>
          {signIn.error instanceof ApiError && signIn.error.status === 401 ? t.wrong : t.unavailable}
        </Notice>
      )}
      <Button label={t.signIn} busy={signIn.isPending} onPress={submit} />
      <Button quiet label={t.isNew} onPress={() => setIsNew(true)} />
    </Screen>
  );
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { customerId } = useSession();
  useEffect(() => {
    if (customerId) navigation.goBack();
  }, [customerId, navigation]);
  return <SignIn />;
}

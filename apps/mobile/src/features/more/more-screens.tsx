import { getLegalPage } from '@shop/contract/shop';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useGo } from '../../navigation/routes.ts';
import { callAsGuest } from '../../platform/api.ts';
import { chooseLanguage, defineTexts, useLanguage } from '../../platform/language.ts';
import { Button, Chip, Chips, LinkCard } from '../../ui/controls.tsx';
import { Card, Screen } from '../../ui/layout.tsx';
import { Notice, Waiting } from '../../ui/states.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { signOut, useSession } from '../account/session.ts';
import { useShop } from './shop-query.ts';

const useTexts = defineTexts({
  signIn: ['Anmelden', 'Sign in'],
  orders: ['Meine Bestellungen', 'My orders'],
  terms: ['Allgemeine Geschäftsbedingungen', 'Terms and conditions'],
  service: ['Kundenservice', 'Customer service'],
  language: ['Sprache', 'Language'],
  logOut: ['Abmelden', 'Log out'],
  sure: ['Möchten Sie sich abmelden?', 'Do you want to log out?'],
  confirm: ['Ja, abmelden', 'Yes, log out'],
  stay: ['Angemeldet bleiben', 'Stay signed in'],
});

function LogOut(): ReactElement {
  const t = useTexts();
  const [isAsking, setIsAsking] = useState(false);
  const logOut = useMutation({ mutationFn: signOut });
  if (!isAsking) return <Button quiet label={t.logOut} onPress={() => setIsAsking(true)} />;
  return (
    <Card>
      <Text kind="lead">{t.sure}</Text>
      {logOut.isError && <Notice />}
      <Button label={t.confirm} busy={logOut.isPending} onPress={logOut.mutate} />
      <Button quiet label={t.stay} onPress={() => setIsAsking(false)} />
    </Card>
  );
}

export function MoreScreen(): ReactElement {
  const t = useTexts();
  const go = useGo();
  const language = useLanguage();
  const { customerId } = useSession();
  const shop = useShop().data;
  const contact = [shop?.contact.servicePhone, shop?.contact.email, shop?.contact.hours]
    .filter(Boolean)
    .join('\n');
  return (
    <Screen aboveTabs>
      {customerId ? (
        <LinkCard onPress={() => go.navigate('Orders')}>
          <Text kind="lead">{t.orders}</Text>
        </LinkCard>
      ) : (
        <Button label={t.signIn} onPress={() => go.navigate('SignIn')} />
      )}
      {shop?.termsVersion && (
        <LinkCard onPress={() => go.navigate('Terms')}>
          <Text kind="lead">{t.terms}</Text>
        </LinkCard>
      )}
      {contact !== '' && (
        <Card>
          <Heading>{t.service}</Heading>
          <Text selectable>{contact}</Text>
        </Card>
      )}
      <Heading>{t.language}</Heading>
      <Chips label={t.language}>
        <Chip label="Deutsch" chosen={language === 'de'} onPress={() => chooseLanguage('de')} />
        <Chip label="English" chosen={language === 'en'} onPress={() => chooseLanguage('en')} />
      </Chips>
      {customerId && <LogOut />}
    </Screen>
  );
}

export function TermsScreen(): ReactElement {
  const language = useLanguage();
  const terms = useQuery({
    queryKey: ['terms', language],
    queryFn: () => callAsGuest(getLegalPage, { params: { id: 'terms' }, query: { language } }),
  });
  if (!terms.data) return <Waiting query={terms} />;
  return (
    <Screen>
      <Heading>{terms.data.title}</Heading>
      <Text>{terms.data.body}</Text>
    </Screen>
  );
}

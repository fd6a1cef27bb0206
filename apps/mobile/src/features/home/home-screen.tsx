import { listProducts } from '@shop/contract/catalog';
import { HOUR, SECOND } from '@shop/rules/berlin-time';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useGo } from '../../navigation/routes.ts';
import { callAsGuest, serverNow } from '../../platform/api.ts';
import { defineTexts } from '../../platform/language.ts';
import { Button, LinkCard, Tap } from '../../ui/controls.tsx';
import { Card, Row, Screen } from '../../ui/layout.tsx';
import { Picture } from '../../ui/picture.tsx';
import { Price } from '../../ui/price.tsx';
import { Waiting } from '../../ui/states.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { ProductRow } from '../catalog/product-tiles.tsx';
import { useHome } from './home-query.ts';

const NEWEST_SHOWN = 6;

const useTexts = defineTexts({
  offer: ['Angebot des Tages', 'Offer of the day'],
  left: ['noch', 'ends in'],
  over: ['beendet', 'ended'],
  open: ['Angebot ansehen', 'See the offer'],
  onAir: ['Jetzt im TV', 'On air now'],
  topics: ['Für Sie ausgesucht', 'Picked for you'],
  newest: ['Neu im Sortiment', 'New in the range'],
  browse: ['Alle Artikel ansehen', 'See all products'],
});

function Countdown({ endsAt }: { endsAt: string }): ReactElement {
  const t = useTexts();
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), SECOND);
    return () => clearInterval(timer);
  }, []);
  const leftMs = Date.parse(endsAt) - now;
  const clock = `${Math.floor(leftMs / HOUR)}:${new Date(leftMs).toISOString().slice(14, 19)}`;
  return (
    <Text role="timer" colour="muted" style={{ fontVariant: ['tabular-nums'] }}>
      {leftMs > 0 ? `${t.left} ${clock}` : t.over}
    </Text>
  );
}

/** For a shop whose editors have not featured anything yet. */
function Newest(): ReactElement | null {
  const t = useTexts();
  const { data } = useQuery({
    queryKey: ['newest'],
    queryFn: () => callAsGuest(listProducts, { query: { sort: 'newest', inStock: true } }),
  });
  if (!data?.items.length) return null;
  return (
    <>
      <Heading>{t.newest}</Heading>
      {data.items.slice(0, NEWEST_SHOWN).map((product) => (
        <ProductRow key={product.id} product={product} />
      ))}
    </>
  );
}

export function HomeScreen(): ReactElement {
  const t = useTexts();
  const go = useGo();
  const home = useHome();
  const { width } = useWindowDimensions();
  if (!home.data) return <Waiting query={home} />;
  const { dailyOffer, topics } = home.data;
  const onAir = home.data.onAir.flatMap(({ product, channelName }) =>
    product ? { product, channelName } : [],
  );
  const openOffer = (): void => go.navigate('Product', { id: dailyOffer?.product.id ?? '' });
  return (
    <Screen aboveTabs>
      {dailyOffer && (
        <Card>
          <Row style={{ justifyContent: 'space-between', flexWrap: 'wrap' }}>
            <Heading kind="lead" colour="accent">
              {t.offer}
            </Heading>
            <Countdown endsAt={dailyOffer.endsAt} />
          </Row>
          <Tap onPress={openOffer} aria-label={dailyOffer.product.title} style={{ alignItems: 'center' }}>
            <Picture path={dailyOffer.product.imagePath} size={Math.min(width - 66, 400)} />
          </Tap>
          <Text kind="title">{dailyOffer.product.title}</Text>
          <Price of={dailyOffer.product} large />
          <Button label={t.open} onPress={openOffer} />
        </Card>
      )}
      {topics.length > 0 ? <Heading>{t.topics}</Heading> : <Newest />}
      {topics.map(({ id, title, imagePath }) => (
        <LinkCard
          key={id}
          leading={<Picture path={imagePath} size={72} />}
          onPress={() => go.navigate('Topic', { id })}
        >
          <Text kind="lead">{title}</Text>
        </LinkCard>
      ))}
      {onAir.length > 0 && <Heading>{t.onAir}</Heading>}
      {onAir.map(({ product, channelName }) => (
        <ProductRow key={channelName} product={product} caption={channelName} />
      ))}
      <Button quiet label={t.browse} onPress={() => go.navigate('Category', {})} />
    </Screen>
  );
}

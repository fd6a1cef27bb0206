import { useIsFocused } from '@react-navigation/native';
import { listChannels } from '@shop/contract/broadcast';
import { berlinTime, SECOND } from '@shop/rules/berlin-time';
import { useQuery } from '@tanstack/react-query';
import { lazy, Suspense, useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { callAsGuest } from '../../platform/api.ts';
import { shopUrl } from '../../platform/device';
import { defineTexts } from '../../platform/language.ts';
import { Button, Chip, Chips } from '../../ui/controls.tsx';
import { Screen } from '../../ui/layout.tsx';
import { Notice, Waiting } from '../../ui/states.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { useUiTexts } from '../../ui/texts.ts';
import { RADIUS, useColours } from '../../ui/theme.ts';
import { ProductRow } from '../catalog/product-tiles.tsx';
import { useHome } from '../home/home-query.ts';

const LivePlayer = lazy(() => import('../../platform/live-player'));
const CUE_POLL_MS = 5 * SECOND;

const useTexts = defineTexts({
  channel: ['Sender', 'Channel'],
  unavailable: ['Stream nicht verfügbar', 'Stream unavailable'],
});

function Stream({ url }: { url: string }): ReactElement {
  const t = useTexts();
  const ui = useUiTexts();
  const { sunken } = useColours();
  const [hasFailed, setHasFailed] = useState(false);
  const fail = useCallback(() => setHasFailed(true), []);
  if (hasFailed)
    return (
      <>
        <Notice>{t.unavailable}</Notice>
        <Button quiet label={ui.retry} onPress={() => setHasFailed(false)} />
      </>
    );
  return (
    <View
      style={{ aspectRatio: 16 / 9, borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: sunken }}
    >
      <Suspense>
        <LivePlayer url={url.startsWith('/') ? shopUrl() + url : url} onFailure={fail} />
      </Suspense>
    </View>
  );
}

export function LiveScreen(): ReactElement {
  const t = useTexts();
  const ui = useUiTexts();
  const isFocused = useIsFocused();
  const [chosenId, setChosenId] = useState<string>();
  const channels = useQuery({ queryKey: ['channels'], queryFn: () => callAsGuest(listChannels) });
  const home = useHome(isFocused ? CUE_POLL_MS : undefined);
  if (!channels.data) return <Waiting query={channels} />;
  const { items } = channels.data;
  const channel = items.find(({ id }) => id === chosenId) ?? items[0];
  if (!channel)
    return (
      <Screen aboveTabs>
        <Notice>{t.unavailable}</Notice>
      </Screen>
    );
  const { show, product } = home.data?.onAir.find(({ channelId }) => channelId === channel.id) ?? {};
  return (
    <Screen aboveTabs>
      <Chips label={t.channel}>
        {items.map(({ id, name }) => (
          <Chip key={id} label={name} chosen={id === channel.id} onPress={() => setChosenId(id)} />
        ))}
      </Chips>
      {isFocused && <Stream key={channel.id} url={channel.streamUrl} />}
      {show && (
        <View>
          <Text
            kind="lead"
            colour="signal"
          >{`LIVE · ${berlinTime(new Date(show.startsAt))}–${berlinTime(new Date(show.endsAt))}`}</Text>
          <Heading>{show.title}</Heading>
        </View>
      )}
      {product && (
        <ProductRow key={product.id} product={product} caption={`${ui.itemNo} ${product.itemNo}`} />
      )}
    </Screen>
  );
}

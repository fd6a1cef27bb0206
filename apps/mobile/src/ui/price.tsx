import type { ProductTile } from '@shop/contract/catalog';
import { formatEuro } from '@shop/rules/formats';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../platform/language.ts';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { useUiTexts } from './texts.ts';

type Priced = Pick<ProductTile, 'priceCents'> &
  Partial<Pick<ProductTile, 'regularPriceCents' | 'measurePrice' | 'pricesDiffer'>>;

export function useEuro(): (cents: number) => string {
  const language = useLanguage();
  return (cents) => formatEuro(cents, language);
}

export function Price({
  of: { priceCents, regularPriceCents, measurePrice, pricesDiffer },
  large,
}: {
  of: Priced;
  large?: boolean;
}): ReactElement {
  const t = useUiTexts();
  const euro = useEuro();
  return (
    <View>
      <Row style={{ flexWrap: 'wrap', alignItems: 'baseline', rowGap: 0 }}>
        <Text kind={large ? 'display' : 'lead'} colour={regularPriceCents ? 'signal' : 'text'}>
          {pricesDiffer ? `${t.from} ${euro(priceCents)}` : euro(priceCents)}
        </Text>
        {regularPriceCents ? (
          <Text colour="muted">
            {t.earlier}{' '}
            <Text colour="muted" style={{ textDecorationLine: 'line-through' }}>
              {euro(regularPriceCents)}
            </Text>
          </Text>
        ) : null}
      </Row>
      {measurePrice && (
        <Text
          kind="note"
          colour="muted"
        >{`${euro(measurePrice.priceCents)} / ${measurePrice.per.replace('2', '²')}`}</Text>
      )}
      {large && (
        <Text kind="note" colour="muted">
          {t.vat}
        </Text>
      )}
    </View>
  );
}

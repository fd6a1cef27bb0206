import type { CartLine } from '@shop/contract/cart';
import type { OrderLine } from '@shop/contract/orders';
import { formatDate } from '@shop/rules/formats';
import type { Totals } from '@shop/rules/totals';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../../platform/language.ts';
import { Card, Row } from '../../ui/layout.tsx';
import { Picture } from '../../ui/picture.tsx';
import { Price, useEuro } from '../../ui/price.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACE } from '../../ui/theme.ts';
import { useCartTexts } from './texts.ts';

export function LineCard({
  line,
  children,
}: {
  line: CartLine | OrderLine;
  children?: ReactNode;
}): ReactElement {
  const euro = useEuro();
  return (
    <Card>
      <Row style={{ gap: SPACE.m, alignItems: 'flex-start' }}>
        <Picture path={line.imagePath} size={80} />
        <View style={{ flex: 1 }}>
          <Text kind="lead">{line.title}</Text>
          {line.variantLabel !== '' && <Text colour="muted">{line.variantLabel}</Text>}
          {line.quantity > 1 && (
            <Text colour="muted">{`${line.quantity} × ${euro(line.unitPriceCents)}`}</Text>
          )}
          <Price of={{ ...line, priceCents: line.unitPriceCents * line.quantity }} />
        </View>
      </Row>
      {children}
    </Card>
  );
}

export function TotalsCard({ totals }: { totals: Totals }): ReactElement {
  const t = useCartTexts();
  const euro = useEuro();
  return (
    <Card>
      {(['subtotal', 'shipping', 'total'] as const).map((name) => (
        <Row key={name} testID={name} style={{ justifyContent: 'space-between' }}>
          <Text kind={name === 'total' ? 'lead' : 'body'}>{t[name]}</Text>
          <Text kind="lead">{euro(totals[`${name}Cents`])}</Text>
        </Row>
      ))}
    </Card>
  );
}

export function DeliveryDates({ earliest, latest }: { earliest: string; latest: string }): ReactElement {
  const t = useCartTexts();
  const language = useLanguage();
  return (
    <Text>{`${t.delivery}: ${[...new Set([earliest, latest])].map((date) => formatDate(date, language)).join(' – ')}`}</Text>
  );
}

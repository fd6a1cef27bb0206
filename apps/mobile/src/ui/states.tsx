import { ApiError } from '@shop/contract/client';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './controls.tsx';
import { Row, Screen } from './layout.tsx';
import { Text } from './text.tsx';
import { useUiTexts } from './texts.ts';
import { RADIUS, SPACE, useColours } from './theme.ts';

/** Without children, it says that the last call failed. */
export function Notice({ children }: { children?: ReactNode }): ReactElement {
  const { warning, warningSoft } = useColours();
  const t = useUiTexts();
  return (
    <Row role="alert" style={{ backgroundColor: warningSoft, borderRadius: RADIUS.field, padding: SPACE.m }}>
      <CircleAlert color={warning} />
      <Text colour="warning" style={{ flex: 1 }}>
        {children ?? t.failed}
      </Text>
    </Row>
  );
}

/** Stands in for a screen whose query has no data yet. */
export function Waiting({
  query,
}: {
  query: Pick<UseQueryResult, 'error'> & { refetch: () => unknown };
}): ReactElement {
  const { sunken } = useColours();
  const t = useUiTexts();
  if (query.error instanceof ApiError && query.error.code === 'not_found')
    return (
      <Screen>
        <Notice>{t.gone}</Notice>
      </Screen>
    );
  if (query.error)
    return (
      <Screen>
        <Notice />
        <Button label={t.retry} onPress={query.refetch} />
      </Screen>
    );
  return (
    <Screen>
      <View role="progressbar" aria-label={t.loading} style={{ gap: SPACE.l }}>
        {[280, 96, 96].map((height, index) => (
          <View key={index} style={{ height, borderRadius: RADIUS.card, backgroundColor: sunken }} />
        ))}
      </View>
    </Screen>
  );
}

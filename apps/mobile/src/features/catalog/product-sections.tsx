import type { Product } from '@shop/contract/catalog';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Chip, Chips } from '../../ui/controls.tsx';
import { Card } from '../../ui/layout.tsx';
import { Picture } from '../../ui/picture.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { useUiTexts } from '../../ui/texts.ts';
import { SPACE } from '../../ui/theme.ts';
import { useCatalogTexts } from './texts.ts';

/** The next picture peeks in, to show that there are more. */
export function Pictures({ paths }: { paths: string[] }): ReactElement {
  const size = Math.min(useWindowDimensions().width * 0.72, 420);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={size + SPACE.s}
      contentContainerStyle={{ gap: SPACE.s }}
    >
      {(paths.length > 0 ? paths : [null]).map((path, index) => (
        <Picture key={index} path={path} size={size} />
      ))}
    </ScrollView>
  );
}

/** One value for each option, where it has been chosen. */
export type Chosen = (string | undefined)[];

export function OptionPickers({
  product,
  chosen,
  onChange,
}: {
  product: Product;
  chosen: Chosen;
  onChange: (chosen: Chosen) => void;
}): ReactElement[] {
  const t = useUiTexts();
  return product.optionNames.map((name, index) => (
    <View key={name} style={{ gap: SPACE.s }}>
      <Text kind="lead">{name}</Text>
      <Chips label={name}>
        {[...new Set(product.variants.map(({ optionValues }) => optionValues[index]))].map((value) => {
          const next = chosen.map((other, position) => (position === index ? value : other));
          const canBeHad = product.variants.some(
            ({ stock, optionValues }) =>
              stock > 0 &&
              next.every((wanted, position) => wanted === undefined || wanted === optionValues[position]),
          );
          return (
            <Chip
              key={value}
              label={`${value || '–'}${canBeHad ? '' : ` · ${t.soldOut}`}`}
              chosen={chosen[index] === value}
              onPress={() => onChange(next)}
            />
          );
        })}
      </Chips>
    </View>
  ));
}

export function ProductFacts({
  product: { description, specs, manufacturer, warnings },
}: {
  product: Product;
}): ReactElement[] {
  const t = useCatalogTexts();
  const sections = {
    [t.description]: [description, ...specs.map(({ name, value }) => `${name}: ${value}`)],
    [t.warnings]: [warnings],
    [t.manufacturer]: Object.values(manufacturer ?? {}),
  };
  return Object.entries(sections)
    .filter(([, lines]) => lines.some(Boolean))
    .map(([title, lines]) => (
      <Card key={title}>
        <Heading>{title}</Heading>
        <Text>{lines.filter(Boolean).join('\n')}</Text>
      </Card>
    ));
}

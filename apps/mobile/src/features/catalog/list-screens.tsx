import { getTopic, listProducts } from '@shop/contract/catalog';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../navigation/routes.ts';
import { callAsGuest } from '../../platform/api.ts';
import { Button, Chip, Chips } from '../../ui/controls.tsx';
import { Waiting } from '../../ui/states.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { useUiTexts } from '../../ui/texts.ts';
import { SPACE } from '../../ui/theme.ts';
import { useCategories } from './categories-screen.tsx';
import { ProductGrid } from './product-tiles.tsx';
import { useCatalogTexts } from './texts.ts';

const SORTS = ['newest', 'price_asc', 'price_desc'] as const;

export function CategoryScreen({ route }: ScreenProps<'Category'>): ReactElement {
  const t = useCatalogTexts();
  const ui = useUiTexts();
  const id = route.params?.id;
  const [category, setCategory] = useState(id);
  const [sort, setSort] = useState<(typeof SORTS)[number]>('newest');
  const categories = useCategories().data ?? [];
  const list = useInfiniteQuery({
    queryKey: ['products', category, sort],
    queryFn: ({ pageParam: page }) => callAsGuest(listProducts, { query: { category, sort, page } }),
    initialPageParam: 1,
    getNextPageParam: ({ nextPage }) => nextPage,
    placeholderData: keepPreviousData,
  });
  if (!list.data) return <Waiting query={list} />;

  // The range can change between two pages.
  const products = [
    ...new Map(list.data.pages.flatMap(({ items }) => items).map((item) => [item.id, item])).values(),
  ];
  const children = categories.filter(({ parentId }) => parentId === id);
  const loadMore = (): void => void (list.hasNextPage && list.fetchNextPage({ cancelRefetch: false }));
  const header = (
    <View style={{ padding: SPACE.s, gap: SPACE.m }}>
      <Heading kind="display">{categories.find((one) => one.id === id)?.name ?? t.all}</Heading>
      {children.length > 0 && (
        <Chips label={t.categories}>
          {[{ id, name: t.all }, ...children].map((one) => (
            <Chip
              key={one.id}
              label={one.name}
              chosen={one.id === category}
              onPress={() => setCategory(one.id)}
            />
          ))}
        </Chips>
      )}
      <Chips label={t.sort}>
        {SORTS.map((one) => (
          <Chip key={one} label={t[one]} chosen={one === sort} onPress={() => setSort(one)} />
        ))}
      </Chips>
      <Text kind="note" colour="muted">
        {products.length > 0 ? ui.vat : t.none}
      </Text>
    </View>
  );
  const footer = list.isFetchNextPageError ? <Button quiet label={ui.retry} onPress={loadMore} /> : null;
  return <ProductGrid products={products} header={header} footer={footer} onEndReached={loadMore} />;
}

export function TopicScreen({ route: { params } }: ScreenProps<'Topic'>): ReactElement {
  const topic = useQuery({
    queryKey: ['topic', params.id],
    queryFn: () => callAsGuest(getTopic, { params }),
  });
  if (!topic.data) return <Waiting query={topic} />;
  return (
    <ProductGrid
      products={topic.data.products}
      header={
        <Heading kind="display" style={{ padding: SPACE.s }}>
          {topic.data.title}
        </Heading>
      }
    />
  );
}

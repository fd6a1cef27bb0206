import { listCategories, type Category } from '@shop/contract/catalog';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useGo } from '../../navigation/routes.ts';
import { callAsGuest } from '../../platform/api.ts';
import { Button, LinkCard } from '../../ui/controls.tsx';
import { Screen } from '../../ui/layout.tsx';
import { Picture } from '../../ui/picture.tsx';
import { Waiting } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useCatalogTexts } from './texts.ts';

export function useCategories(): UseQueryResult<Category[]> {
  return useQuery({
    queryKey: ['categories'],
    queryFn: async () => (await callAsGuest(listCategories)).items,
  });
}

export function CategoriesScreen(): ReactElement {
  const t = useCatalogTexts();
  const go = useGo();
  const categories = useCategories();
  if (!categories.data) return <Waiting query={categories} />;
  return (
    <Screen aboveTabs>
      {categories.data
        .filter(({ parentId }) => !parentId)
        .map(({ id, name, imagePath }) => (
          <LinkCard
            key={id}
            leading={<Picture path={imagePath} size={64} />}
            onPress={() => go.navigate('Category', { id })}
          >
            <Text kind="title">{name}</Text>
          </LinkCard>
        ))}
      <Button quiet label={t.all} onPress={() => go.navigate('Category', {})} />
    </Screen>
  );
}

import type { ProductTile } from '@shop/contract/catalog';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useGo } from '../../navigation/routes.ts';
import { LinkCard, Tap } from '../../ui/controls.tsx';
import { Picture } from '../../ui/picture.tsx';
import { Price } from '../../ui/price.tsx';
import { Text } from '../../ui/text.tsx';
import { useUiTexts } from '../../ui/texts.ts';
import { SPACE } from '../../ui/theme.ts';

const TILE_WIDTH = 220;

function Caption({ product }: { product: ProductTile }): ReactElement {
  const t = useUiTexts();
  return (
    <>
      <Text numberOfLines={3}>{product.title}</Text>
      <Price of={product} />
      {!product.inStock && <Text colour="warning">{t.soldOut}</Text>}
    </>
  );
}

export function ProductRow({ product, caption }: { product: ProductTile; caption?: string }): ReactElement {
  const go = useGo();
  return (
    <LinkCard
      leading={<Picture path={product.imagePath} size={96} />}
      onPress={() => go.navigate('Product', { id: product.id })}
    >
      {caption && (
        <Text kind="note" colour="muted">
          {caption}
        </Text>
      )}
      <Caption product={product} />
    </LinkCard>
  );
}

interface GridProps {
  products: ProductTile[];
  header: ReactElement;
  footer?: ReactElement | null;
  onEndReached?: () => void;
}

export function ProductGrid({ products, header, footer, onEndReached }: GridProps): ReactElement {
  const go = useGo();
  const width = useWindowDimensions().width - SPACE.l;
  const columns = Math.max(2, Math.floor(width / TILE_WIDTH));
  return (
    <FlashList
      data={products}
      numColumns={columns}
      keyExtractor={({ id }) => id}
      contentContainerStyle={{ padding: SPACE.s }}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      renderItem={({ item }) => (
        <Tap
          onPress={() => go.navigate('Product', { id: item.id })}
          style={{ padding: SPACE.s, paddingBottom: SPACE.l, gap: SPACE.xs }}
        >
          <Picture path={item.imagePath} size={width / columns - SPACE.l} />
          <Caption product={item} />
        </Tap>
      )}
    />
  );
}

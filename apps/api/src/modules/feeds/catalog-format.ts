import type { ProductDraft, VariantDraft } from '../catalog/catalog.ts';
import { readCents, readWhole } from './cells.ts';
import type { Row, TableFormat } from './table.ts';

export type Cells = Row['cells'];

/** A table in which rows with one item number are one product. Its readers throw a RowFault. */
export interface CatalogFormat extends TableFormat {
  /** `cells` has the first filled cell of each column. */
  readProduct(cells: Cells): Pick<ProductDraft, 'fields' | 'categoryPaths'>;
  /** Undefined for a row that holds no variant. */
  readVariant(cells: Cells, productCells: Cells): VariantDraft | undefined;
}

/** Undefined where the column is absent, `empty` where the cell is. */
export function optional<T, Empty>(
  cell: string | undefined,
  empty: Empty,
  read: (cell: string) => T,
): T | Empty | undefined {
  if (cell === undefined) return undefined;
  return cell === '' ? empty : read(cell);
}

export function readPriceAndStock(
  cells: Cells,
): Pick<VariantDraft, 'priceCents' | 'regularPriceCents' | 'stock'> {
  return {
    priceCents: readCents(cells['price'] ?? '', 'The price'),
    regularPriceCents: optional(cells['regular_price'], null, (cell) =>
      readCents(cell, 'The regular price', 0),
    ),
    stock: optional(cells['stock'], undefined, (cell) =>
      Math.max(0, readWhole(cell, 'The stock', -1e9, 1e9)),
    ),
  };
}

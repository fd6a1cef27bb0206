import type { ImportReport } from '@shop/contract/staff/feeds';
import { variantIdOf, type ProductDraft, type VariantDraft } from '../catalog/catalog.ts';
import type { Media } from '../media/media.ts';
import type { CatalogFormat, Cells } from './catalog-format.ts';
import { RowFault } from './cells.ts';
import { ownFormat } from './own-format.ts';
import { shopifyFormat } from './shopify-format.ts';
import { readTable, type Row } from './table.ts';

const MAX_VARIANTS = 2000;
const MAX_ITEM_NO_LENGTH = 200;

type Problems = ImportReport['problems'];

/** Gives undefined for a faulty row, and reports it. */
function reporting<T>(problems: Problems, row: number, read: () => T): T | undefined {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof RowFault)) throw error;
    problems.push({ row, message: error.message.slice(0, 300) });
    return undefined;
  }
}

function readVariants(
  format: CatalogFormat,
  itemNo: string,
  rows: Row[],
  productCells: Cells,
  problems: Problems,
): VariantDraft[] {
  const variants = new Map<string, VariantDraft>();
  for (const row of rows) {
    reporting(problems, row.number, () => {
      if (row.overflows)
        throw new RowFault('The row has more cells than the header. Is a separator unquoted?');
      const variant = format.readVariant(row.cells, productCells);
      if (!variant) return;
      const id = variantIdOf(itemNo, variant.options);
      if (variants.has(id)) throw new RowFault('An earlier row has the same item number and options.');
      if (variants.size === MAX_VARIANTS) throw new RowFault(`A product has up to ${MAX_VARIANTS} variants.`);
      variants.set(id, variant);
    });
  }
  return [...variants.values()];
}

function readProduct(format: CatalogFormat, itemNo: string, rows: Row[], problems: Problems): ProductDraft {
  if (!itemNo || itemNo.length > MAX_ITEM_NO_LENGTH)
    throw new RowFault(`The item number must have 1 to ${MAX_ITEM_NO_LENGTH} characters.`);
  const cells: Cells = {};
  for (const row of rows) for (const [name, cell] of Object.entries(row.cells)) cells[name] ||= cell;
  const earlierProblems = problems.length;
  const variants = readVariants(format, itemNo, rows, cells, problems);
  if (variants.length === 0) throw new RowFault(`Item ${itemNo} is skipped, as it has no usable variant.`);
  const { fields, categoryPaths } = format.readProduct(cells);
  if (!fields.title) throw new RowFault('The title is missing.');
  const given = Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
  return {
    itemNo,
    fields: { ...given, title: fields.title },
    categoryPaths,
    variants,
    isComplete: problems.length === earlierProblems,
  };
}

/** Reads the whole file, and changes nothing. */
export async function readCatalog(
  bytes: Buffer,
  media: Media,
): Promise<{ drafts: ProductDraft[]; skipped: number; problems: Problems }> {
  const { format, rows } = await readTable(bytes, [ownFormat, shopifyFormat]);
  const products = Map.groupBy(rows, (row) => row.cells['item_no'] ?? row.cells['handle'] ?? '');
  const problems: Problems = [];
  const drafts = [...products].flatMap(
    ([itemNo, productRows]) =>
      reporting(problems, productRows[0]?.number ?? 0, () =>
        readProduct(format, itemNo, productRows, problems),
      ) ?? [],
  );

  let missingImages = rows.filter((row) => row.cells['image_address']).length;
  for (const { fields } of drafts) {
    const unknown = fields.imagePaths?.filter((path) => !media.has(path)).length ?? 0;
    if (unknown > 0) delete fields.imagePaths;
    missingImages += unknown;
  }
  const uncounted = drafts
    .flatMap(({ variants }) => variants)
    .filter(({ stock }) => stock === undefined).length;
  const remarks = [
    missingImages > 0 &&
      `${missingImages} images are not uploaded ones, so their products keep the pictures they have.`,
    uncounted > 0 && `${uncounted} variants have no stock count. New ones among them start at 0.`,
  ].flatMap((message) => (message ? { row: 0, message } : []));
  return {
    drafts,
    skipped: products.size - drafts.length,
    problems: [...remarks, ...problems.sort((a, b) => a.row - b.row)],
  };
}

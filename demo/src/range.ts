import { join } from 'node:path';
import { SHELVES, type Shelf } from './range-data.ts';

export const PICTURES_FOLDER = join(import.meta.dirname, '../dist/pictures');
export const VIEWS = ['front', 'detail', 'angled'] as const;
const FIRST_ITEM_NO = 471_065;

export interface Item {
  itemNo: string;
  picture: string;
  title: string;
  price: string;
  regularPrice: string;
  content: string;
  shelf: Shelf;
}

export const RANGE: Item[] = SHELVES.flatMap((shelf) => shelf.lines.map((line) => ({ shelf, line }))).map(
  ({ shelf, line }, index) => {
    const [picture = '', title = '', price = '', regularPrice = '', content = ''] = line.split('|');
    return { itemNo: String(FIRST_ITEM_NO + index), picture, title, price, regularPrice, content, shelf };
  },
);

export function itemsIn(...departments: string[]): Item[] {
  return RANGE.filter(({ shelf }) => departments.some((name) => shelf.category.startsWith(name)));
}

export function nth<T>(list: readonly T[], index: number): T {
  const entry = list[index % list.length];
  if (entry === undefined) throw new Error('The list is empty');
  return entry;
}

const isSoldOut = (index: number): boolean => index % 29 === 28;
const runsLow = (index: number): boolean => index % 13 === 12;

/** More than 30, so that an earlier offer never lowers the struck price of the next. */
export const OFFERED = RANGE.filter(
  (item, index) =>
    !item.regularPrice &&
    Number(item.price) >= 30 &&
    !['49.99', '81.00'].includes(item.price) &&
    !isSoldOut(index) &&
    !runsLow(index),
);

function stockOf(index: number, variant: number): number {
  if (isSoldOut(index) || (variant === 3 && index % 2 === 0)) return 0;
  return runsLow(index) ? 3 : 400;
}

/** The item's rows in the shop's own table. */
export function rowsOf(item: Item, index: number, imagePaths: string[]): Record<string, string | number>[] {
  const { shelf } = item;
  const [amount = '', unit = ''] = item.content.split(' ');
  const variants = (shelf.dyed ? ['Wie abgebildet', 'Marine'] : ['']).flatMap((colour) =>
    (shelf.sizes ?? ['']).map((size) => ({ size, colour })),
  );
  return variants.map((options, variant) => ({
    item_no: item.itemNo,
    title: item.title,
    price: item.price,
    regular_price: item.regularPrice,
    ...options,
    description: `${item.title} von ${shelf.brand}. ${shelf.pitch}`,
    category: shelf.category,
    stock: stockOf(index, variant),
    rating: index % 7 === 6 ? '' : (4 + ((index * 7) % 10) / 10).toFixed(1),
    images: imagePaths.join('|'),
    specs: shelf.specs,
    vat_rate: /Feinkost|Pflanzen/.test(shelf.category) ? 7 : 19,
    content_amount: amount,
    content_unit: unit,
    warnings: shelf.warnings ?? '',
    manufacturer: `${shelf.brand} GmbH`,
    manufacturer_address: 'Musterweg 1, 80331 München',
    manufacturer_email: 'produkte@hersteller.example',
  }));
}

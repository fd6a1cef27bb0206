import { compile } from 'html-to-text';
import { optional, readPriceAndStock, type CatalogFormat, type Cells } from './catalog-format.ts';
import { readList, readYesNo } from './cells.ts';

const OPTIONS = ['option1', 'option2', 'option3'];

const htmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
  ],
});

function isPublished({ published, status }: Cells): boolean | undefined {
  if (status && status.toLowerCase() !== 'active') return false;
  return optional(published, true, (cell) => readYesNo(cell, 'Published')) ?? (status ? true : undefined);
}

/** Both of Shopify's header sets. Only a product's first row has its fields and the names of its options. */
export const shopifyFormat: CatalogFormat = {
  required: ['handle', 'title', 'price'],
  columns: {
    handle: ['URL handle'],
    title: [],
    description: ['Body (HTML)'],
    type: [],
    published: ['Published on online store'],
    status: [],
    price: ['Variant Price'],
    regular_price: ['Variant Compare At Price', 'Compare-at price'],
    stock: ['Variant Inventory Qty', 'Inventory quantity'],
    image_address: ['Image Src', 'Product image URL'],
    ...Object.fromEntries(
      OPTIONS.flatMap((option) => [
        [`${option}_name`, []],
        [`${option}_value`, []],
      ]),
    ),
  },
  readProduct: (cells) => ({
    categoryPaths: optional(cells['type'], [], (cell) => [readList(cell, '>')]),
    fields: {
      title: cells['title'] ?? '',
      description: optional(cells['description'], '', (html) => htmlToText(html).trim()),
      active: isPublished(cells),
    },
  }),
  readVariant(cells, productCells) {
    const values = OPTIONS.map(
      (option) => [productCells[`${option}_name`] || option, cells[`${option}_value`]] as const,
    );
    if (!cells['price'] && !values.some(([, value]) => value)) return undefined;
    const options = values.flatMap(([name, value]) =>
      value && value.toLowerCase() !== 'default title' ? [[name, value]] : [],
    );
    return { options: Object.fromEntries(options), ...readPriceAndStock(cells) };
  },
};

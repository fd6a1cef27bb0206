import { MAX_QUANTITY } from '@shop/rules/cart-lines';
import { CONTENT_UNITS, type Content } from '@shop/rules/prices';
import type { DeliveryDays } from '@shop/rules/working-days';
import { optional, readPriceAndStock, type CatalogFormat } from './catalog-format.ts';
import { readInRange, readList, readWhole, readYesNo, RowFault } from './cells.ts';

function readDeliveryDays(cell: string): DeliveryDays {
  const days = cell.split(/[-–]/, 2).map((part) => readWhole(part, 'delivery_days', 0, 365));
  return { min: Math.min(...days), max: Math.max(...days) };
}

function readContent(amount: string, typedUnit = ''): Content {
  const unit = CONTENT_UNITS.find((known) => known === typedUnit.toLowerCase().replace('²', '2'));
  if (!unit) throw new RowFault(`content_unit "${typedUnit}" must be one of ${CONTENT_UNITS.join(', ')}.`);
  return { amount: readInRange(amount, 'content_amount', 0.001, 1e6), unit };
}

function readSpec(entry: string): { name: string; value: string } {
  const [name = '', ...value] = entry.split(':');
  return { name: name.trim(), value: value.join(':').trim() };
}

export const ownFormat: CatalogFormat = {
  required: ['item_no', 'title', 'price'],
  columns: {
    item_no: ['Artikelnummer', 'Artikelnr', 'ArtNr'],
    title: ['Titel', 'Bezeichnung'],
    price: ['Preis'],
    description: ['Beschreibung'],
    category: ['Kategorie'],
    regular_price: ['Regulärer Preis', 'Normalpreis', 'Streichpreis'],
    stock: ['Bestand', 'Lagerbestand'],
    size: ['Größe', 'Groesse', 'Grösse'],
    colour: ['color', 'Farbe'],
    max_per_order: ['Höchstmenge'],
    rating: ['Bewertung'],
    images: ['Bilder'],
    active: ['Aktiv'],
    specs: ['Merkmale'],
    delivery_days: ['Lieferzeit'],
    vat_rate: ['MwSt'],
    content_amount: ['Inhalt'],
    content_unit: ['Einheit'],
    manufacturer: ['Hersteller'],
    manufacturer_address: ['Herstelleradresse'],
    manufacturer_email: ['Hersteller-E-Mail'],
    warnings: ['Warnhinweise'],
  },
  readProduct: (cells) => ({
    categoryPaths: optional(cells['category'], [], (cell) =>
      readList(cell).map((path) => readList(path, '>')),
    ),
    fields: {
      title: cells['title'] ?? '',
      description: cells['description'],
      warnings: cells['warnings'],
      imagePaths: optional(cells['images'], [], readList),
      active: optional(cells['active'], true, (cell) => readYesNo(cell, 'active')),
      maxPerOrder: optional(cells['max_per_order'], undefined, (cell) =>
        readWhole(cell, 'max_per_order', 1, MAX_QUANTITY),
      ),
      rating: optional(cells['rating'], null, (cell) => readInRange(cell, 'rating', 0, 5)),
      vatRate: optional(cells['vat_rate'], undefined, (cell) => readWhole(cell, 'vat_rate', 0, 30)),
      deliveryDays: optional(cells['delivery_days'], undefined, readDeliveryDays),
      specs: optional(cells['specs'], [], (cell) => readList(cell).map(readSpec)),
      manufacturer: optional(cells['manufacturer'], null, (name) => ({
        name,
        address: cells['manufacturer_address'] ?? '',
        email: cells['manufacturer_email'] ?? '',
      })),
    },
  }),
  readVariant: (cells) => ({
    options: {
      ...(cells['size'] && { Größe: cells['size'] }),
      ...(cells['colour'] && { Farbe: cells['colour'] }),
    },
    ...readPriceAndStock(cells),
    content: optional(cells['content_amount'], null, (amount) => readContent(amount, cells['content_unit'])),
  }),
};

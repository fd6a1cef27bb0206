import { defineTexts } from '../../platform/language.ts';

export const useCatalogTexts = defineTexts({
  all: ['Alle Artikel', 'All products'],
  none: ['Keine Artikel gefunden', 'No products found'],
  categories: ['Kategorien', 'Categories'],
  sort: ['Sortierung', 'Sort'],
  newest: ['Neueste', 'Newest'],
  price_asc: ['Preis ↑', 'Price ↑'],
  price_desc: ['Preis ↓', 'Price ↓'],
  add: ['In den Warenkorb', 'Add to cart'],
  added: ['Der Artikel liegt im Warenkorb.', 'The item is in your cart.'],
  toCart: ['Zum Warenkorb', 'Go to cart'],
  choose: ['Bitte wählen:', 'Please choose:'],
  inStock: ['Auf Lager', 'In stock'],
  left: [(units: number) => `Nur noch ${units} Stück`, (units: number) => `Only ${units} left`],
  atLimit: ['Mehr davon können Sie nicht bestellen.', 'You cannot order more of this.'],
  withdrawn: ['Nicht mehr im Sortiment', 'No longer sold'],
  description: ['Beschreibung', 'Description'],
  manufacturer: ['Hersteller', 'Manufacturer'],
  warnings: ['Warnhinweise', 'Warnings'],
});

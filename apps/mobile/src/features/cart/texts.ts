import { defineTexts } from '../../platform/language.ts';

export const useCartTexts = defineTexts({
  empty: ['Ihr Warenkorb ist leer', 'Your cart is empty'],
  toHome: ['Zur Startseite', 'Go to Home'],
  checkout: ['Zur Kasse', 'Checkout'],
  remove: ['Entfernen', 'Remove'],
  subtotal: ['Zwischensumme', 'Subtotal'],
  shipping: ['Versand', 'Shipping'],
  total: ['Gesamt inkl. MwSt.', 'Total incl. VAT'],
  delivery: ['Lieferung', 'Delivery'],
  toFreeShipping: [
    (amount: string) => `Noch ${amount} bis zum kostenlosen Versand.`,
    (amount: string) => `${amount} more for free shipping.`,
  ],
  soldOut: ['Ausverkauft. Bitte entfernen Sie den Artikel.', 'Sold out. Please remove this item.'],
  short: [
    (units: number) => `Höchstens ${units} Stück möglich. Bitte verringern Sie die Menge.`,
    (units: number) => `At most ${units} can be had. Please lower the quantity.`,
  ],
  area: ['Wir liefern innerhalb Deutschlands. Zahlung:', 'We deliver within Germany. Payment:'],
  card: ['Karte', 'Card'],
  invoice: ['Rechnung', 'Invoice'],
  ifEligible: ['nach Freischaltung', 'if eligible'],
});

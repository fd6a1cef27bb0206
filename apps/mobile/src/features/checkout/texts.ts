import { defineTexts } from '../../platform/language.ts';

export const useCheckoutTexts = defineTexts({
  step: [(number: number) => `Schritt ${number} von 3`, (number: number) => `Step ${number} of 3`],
  address: ['Adresse', 'Address'],
  payment: ['Zahlung', 'Payment'],
  review: ['Prüfen und bestellen', 'Review'],
  next: ['Weiter', 'Continue'],
  back: ['Einen Schritt zurück', 'Previous step'],
  deliverTo: ['Lieferadresse', 'Delivery address'],
  otherAddress: ['An eine andere Adresse liefern', 'Deliver to another address'],
  loyalty: ['PAYBACK Kartennummer (freiwillig)', 'PAYBACK card number (optional)'],
  points: [
    (points: number) => `Sie sammeln ${points} Punkte.`,
    (points: number) => `You earn ${points} points.`,
  ],
  noWayToPay: [
    'Für Ihr Konto ist hier keine Zahlungsart verfügbar. Bitte bestellen Sie telefonisch.',
    'No payment method is available for your account. Please order by phone.',
  ],
  readTerms: ['AGB lesen', 'Read the terms'],
  accept: ['Ich akzeptiere die AGB.', 'I accept the terms and conditions.'],
  acceptFirst: ['Bitte akzeptieren Sie zuerst die AGB.', 'Please accept the terms first.'],
  buy: ['Zahlungspflichtig bestellen', 'Buy now'],
  price_changed: [
    'Der Preis hat sich geändert. Bitte prüfen Sie die neue Summe.',
    'The price has changed. Please check the new total.',
  ],
  terms_changed: [
    'Die AGB haben sich geändert. Bitte lesen Sie die neue Fassung.',
    'The terms have changed. Please read the new version.',
  ],
  short: [
    'Nicht alle Artikel sind in dieser Menge verfügbar.',
    'Not all items are available in this quantity.',
  ],
  toCart: ['Zum Warenkorb', 'Go to cart'],
});

import { defineTexts } from '../platform/language.ts';

export const useUiTexts = defineTexts({
  retry: ['Erneut versuchen', 'Try again'],
  loading: ['Wird geladen', 'Loading'],
  failed: [
    'Das hat nicht geklappt. Bitte prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
    'That did not work. Please check your connection and try again.',
  ],
  gone: ['Diese Seite gibt es nicht mehr.', 'This page no longer exists.'],
  from: ['ab', 'from'],
  earlier: ['Vorher', 'Was'],
  vat: ['inkl. MwSt., zzgl. Versand', 'incl. VAT, plus shipping'],
  soldOut: ['Ausverkauft', 'Sold out'],
  itemNo: ['Bestellnummer', 'Item number'],
  less: ['Weniger', 'Fewer'],
  more: ['Mehr', 'More'],
  quantity: ['Menge', 'Quantity'],
});

/** By the codes of the contract's schemas. */
export const useFieldErrors = defineTexts({
  required: ['Bitte ausfüllen.', 'Please fill this in.'],
  too_long: ['Das ist zu lang.', 'This is too long.'],
  email_invalid: ['Bitte prüfen Sie die E-Mail-Adresse.', 'Please check the e-mail address.'],
  email_taken: [
    'Zu dieser Adresse gibt es schon ein Konto. Bitte melden Sie sich an.',
    'This address has an account already. Please sign in.',
  ],
  password_short: ['Bitte mindestens 8 Zeichen.', 'Please use at least 8 characters.'],
  date_invalid: ['Bitte so schreiben: 3.7.1958', 'Please write day.month.year: 3.7.1958'],
  too_young: ['Sie müssen mindestens 18 Jahre alt sein.', 'You must be at least 18.'],
  postcode_invalid: ['Die Postleitzahl hat 5 Ziffern.', 'A postcode has 5 digits.'],
  not_a_test_card: ['Bitte eine der Testkarten verwenden.', 'Please use one of the test cards.'],
  expiry_invalid: ['Bitte so schreiben: 08/30', 'Please write it like this: 08/30'],
  card_expired: ['Diese Karte ist abgelaufen.', 'This card has expired.'],
  cvc_invalid: ['Die Prüfnummer hat 3 oder 4 Ziffern.', 'The code has 3 or 4 digits.'],
  loyalty_number_invalid: ['Die Kartennummer hat 16 Ziffern.', 'The card number has 16 digits.'],
  loyalty_customer_number: [
    'Das ist die Kundennummer. Bitte die 16-stellige Kartennummer eingeben.',
    'That is the customer number. Please enter the 16-digit card number.',
  ],
  loyalty_barcode_number: [
    'Das ist die Barcode-Nummer. Bitte die 16-stellige Kartennummer eingeben.',
    'That is the barcode number. Please enter the 16-digit card number.',
  ],
});

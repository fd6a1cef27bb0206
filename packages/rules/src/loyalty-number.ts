export type LoyaltyNumberReading =
  | { digits: string; problem?: undefined }
  | { problem: 'loyalty_customer_number' | 'loyalty_barcode_number' | 'loyalty_number_invalid' };

/** A PAYBACK card also shows numbers of ten and thirteen digits, which people type by mistake. */
export function readLoyaltyNumber(typed: string): LoyaltyNumberReading {
  const digits = typed.replace(/[\s-]/g, '');
  if (/^\d{16}$/.test(digits)) return { digits };
  if (/^\d{10}$/.test(digits)) return { problem: 'loyalty_customer_number' };
  if (/^\d{13}$/.test(digits)) return { problem: 'loyalty_barcode_number' };
  return { problem: 'loyalty_number_invalid' };
}

/** A fault in one row. The row is skipped and reported. */
export class RowFault extends Error {}

const MAX_CENTS = 100_000_000;

/** Takes 1299.00, 1.299,00 € and 1,299.00, but not 1.299, which could mean either. */
export function readNumber(cell: string, column: string): number {
  const text = cell.replace(/^(€|eur)|(€|eur|%)$|[\s']/gi, '');
  const decimal =
    /^(-?\d+|[1-9]\d{0,2}(?:\.\d{3})+(?=,)|[1-9]\d{0,2}(?:,\d{3})+(?=\.))(?:[.,](\d+|-+))?$/.exec(text);
  if (!decimal) throw new RowFault(`${column} "${cell}" is not a number, or not in euros.`);
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    throw new RowFault(
      `${column} "${cell}" is ambiguous. Write it without a thousands separator, and with up to two decimals.`,
    );
  }
  return Number(`${decimal[1]?.replace(/[.,]/g, '')}.${decimal[2]?.replace(/-+/, '0') ?? 0}`);
}

export function readInRange(cell: string, column: string, min: number, max: number): number {
  const value = readNumber(cell, column);
  if (value < min || value > max)
    throw new RowFault(`${column} "${cell}" must lie between ${min} and ${max}.`);
  return value;
}

export function readWhole(cell: string, column: string, min: number, max: number): number {
  const value = readInRange(cell, column, min, max);
  if (!Number.isInteger(value)) throw new RowFault(`${column} "${cell}" must be a whole number.`);
  return value;
}

export function readCents(cell: string, column: string, minCents = 1): number {
  const cents = readInRange(cell, column, minCents / 100, MAX_CENTS / 100) * 100;
  if (Math.abs(cents - Math.round(cents)) > 1e-4)
    throw new RowFault(`${column} "${cell}" has fractions of a cent.`);
  return Math.round(cents);
}

export function readYesNo(cell: string, column: string): boolean {
  if (/^(true|yes|ja|wahr|1|x)$/i.test(cell)) return true;
  if (/^(false|no|nein|falsch|0)$/i.test(cell)) return false;
  throw new RowFault(`${column} "${cell}" must be yes or no.`);
}

export function readList(cell: string, separator = '|'): string[] {
  return cell
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);
}

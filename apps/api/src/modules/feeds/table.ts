import { Readable } from 'node:stream';
import { CsvError, parse, type Info } from 'csv-parse';
import { Refusal } from '../../platform/errors.ts';

const HEADER_WITHIN_LINES = 20;
const DELIMITERS = [',', ';', '\t'];
const CHUNK_BYTES = 2 ** 16;

export interface Row {
  /** Its row in a spreadsheet. */
  number: number;
  /** A column that the file lacks is undefined; an empty cell is ''. */
  cells: Partial<Record<string, string>>;
  /** More filled cells than the header has columns, as after an unquoted decimal comma. */
  overflows: boolean;
}

export interface TableFormat {
  /** For each column, the other headers that it goes by. */
  columns: Record<string, string[]>;
  required: string[];
}

const fold = (header: string): string =>
  header
    .toLowerCase()
    .normalize()
    .replace(/[^\p{L}\p{N}]/gu, '');

function columnsOf(headers: string[], format: TableFormat): (string | undefined)[] {
  const known = Object.entries(format.columns);
  return headers.map(
    (header) => known.find(([name, others]) => [name, ...others].map(fold).includes(fold(header)))?.[0],
  );
}

function decode(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal('unreadable_file', 'The file is not text in UTF-8. Save it as "CSV UTF-8".');
  }
}

async function readRows(
  text: string,
  delimiter: string,
  rowsAbove: number,
  columns: (string | undefined)[],
): Promise<Row[]> {
  const bytes = Buffer.from(text);
  const chunks = Array.from({ length: Math.ceil(bytes.length / CHUNK_BYTES) }, (_, index) =>
    bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
  );
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    info: true,
    relax_column_count: true,
    relax_quotes: true,
  });
  const records: AsyncIterable<{ record: string[]; info: Info }> = Readable.from(chunks).pipe(parser);
  const rows: Row[] = [];
  try {
    for await (const { record, info } of records) {
      const values = record.map((cell) => cell.trim());
      if (!values.some(Boolean)) continue;
      const cells = Object.fromEntries(
        columns.flatMap((name, index) => (name ? [[name, values[index] ?? '']] : [])),
      );
      rows.push({
        number: rowsAbove + info.records,
        cells,
        overflows: values.slice(columns.length).some(Boolean),
      });
    }
  } catch (error) {
    throw error instanceof CsvError
      ? new Refusal('unreadable_file', `The file is damaged: ${error.message}`)
      : error;
  }
  return rows;
}

/** Finds the first line that is the header of one of the formats, and reads the rows below it. */
export async function readTable<Format extends TableFormat>(
  bytes: Buffer,
  formats: Format[],
): Promise<{ format: Format; rows: Row[] }> {
  const text = decode(bytes);
  let lineNumber = 0;
  for (const line of text.matchAll(/([^\r\n]*)(?:\r\n|\r|\n|$)/g).take(HEADER_WITHIN_LINES)) {
    lineNumber += 1;
    for (const delimiter of DELIMITERS) {
      for (const format of formats) {
        const columns = columnsOf(line[0].split(delimiter, 500), format);
        if (!format.required.every((name) => columns.includes(name))) continue;
        const repeated = columns.find((name, index) => name && columns.indexOf(name) !== index);
        if (repeated) throw new Refusal('unreadable_file', `The header has the column ${repeated} twice.`);
        return {
          format,
          rows: await readRows(text.slice(line.index + line[0].length), delimiter, lineNumber, columns),
        };
      }
    }
  }
  const wanted = formats.map(({ required }) => required.join(', ')).join('; or ');
  throw new Refusal('unreadable_file', `No header was found. It needs these columns: ${wanted}.`);
}

import fs from 'node:fs';
import { parse } from 'csv-parse/sync';

export type TsvRow = Record<string, string>;

/** Quotes are ordinary characters in chemical names. */
const TSV_OPTIONS = { delimiter: '\t', quote: false, relax_column_count: true };

export function readTsvWithHeader(filePath: string): TsvRow[] {
  return parse<TsvRow>(fs.readFileSync(filePath), { ...TSV_OPTIONS, columns: true });
}

export function readTsvWithoutHeader(filePath: string): string[][] {
  return parse(fs.readFileSync(filePath), TSV_OPTIONS);
}

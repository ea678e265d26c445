import { cleanCrcName, getCrcName } from './names/cleanCrcName';
import { CAS_MERGES } from './overrides/casMerges';
import type { SourceRecord, SourceTables, TableName } from './sources/types';

type RecordMap = Map<string, SourceRecord>;

function createRecord(casNumber: string, tables: SourceTables): SourceRecord {
  const rows = Object.entries(tables)
    .map(([tableName, table]) => [tableName, table.get(casNumber)])
    .filter(([, row]) => row !== undefined);
  return { casNumber, ...Object.fromEntries(rows) };
}

/** The target keeps its own rows and gains those that it lacks. */
function mergeRecord(records: RecordMap, source: SourceRecord, target: SourceRecord): void {
  records.set(target.casNumber, { ...source, ...target });
  records.delete(source.casNumber);
}

/** Maps a name in lower case to a CAS number with a known formula. Later entries take priority. */
function indexCasNumbersByName(records: RecordMap, tables: SourceTables): Map<string, string> {
  const casNumbers = new Map<string, string>();
  for (const [casNumber, identity] of tables.identity) {
    const record = records.get(casNumber);
    // PubChem files many cis isomers under the name of the trans isomer that the handbook lists.
    if (record === undefined || getCrcName(record) === undefined) {
      casNumbers.set(identity.names[0], casNumber);
    }
  }
  for (const record of records.values()) {
    const crcName = getCrcName(record);
    if (record.identity && crcName !== undefined) {
      casNumbers.set(cleanCrcName(crcName).toLowerCase(), record.casNumber);
    }
  }
  for (const [casNumber, teaching] of tables.teaching) {
    casNumbers.set(teaching.name.toLowerCase(), casNumber);
  }
  return casNumbers;
}

/**
 * Joins the tables on the CAS number. The handbook lists racemates under retired numbers that
 * have no identity row, so those rows are joined by name.
 */
export function joinSourceTables(tables: SourceTables): SourceRecord[] {
  const records: RecordMap = new Map();
  const getRecord = (casNumber: string): SourceRecord =>
    records.get(casNumber) ?? createRecord(casNumber, tables);

  for (const tableName of Object.keys(tables) as TableName[]) {
    for (const casNumber of tableName === 'identity' ? [] : tables[tableName].keys()) {
      records.set(casNumber, getRecord(casNumber));
    }
  }
  for (const { from, into } of CAS_MERGES) {
    mergeRecord(records, getRecord(from), getRecord(into));
  }
  const casNumbersByName = indexCasNumbersByName(records, tables);
  for (const record of [...records.values()]) {
    const crcName = getCrcName(record);
    if (crcName === undefined || record.identity || record.teaching || record.crcInorganic) {
      continue;
    }
    const casNumber = casNumbersByName.get(cleanCrcName(crcName).toLowerCase());
    if (casNumber !== undefined) {
      mergeRecord(records, record, getRecord(casNumber));
    }
  }
  return [...records.values()];
}

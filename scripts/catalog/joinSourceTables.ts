import type { Element } from '../../src/utils/catalog/types';
import { deriveFormulasFromName } from './formulas/deriveFormulasFromName';
import { cleanCrcName, getCrcName } from './names/cleanCrcName';
import { RELIABLE_NAME_COUNT } from './names/createNameVocabulary';
import { CAS_MERGES } from './overrides/casMerges';
import type { Identity, SourceRecord, SourceTables, TableName } from './sources/types';

type RecordMap = Map<string, SourceRecord>;

const STEREO_DESCRIPTOR_PATTERN =
  /(^|(?<=[ ,-]))(\([^ ()]*[rsez+-]\*?\)|\[\d[rs]-[^ ]+\]|cis|trans|dl|d|l)[-,]/g;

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

/** Equations name many salts for which no table has a value. */
function hasSaltName(identity: Identity | undefined, elements: Element[]): boolean {
  return (
    identity !== undefined &&
    deriveFormulasFromName(cleanCrcName(identity.names[0]), elements).candidates.length > 0
  );
}

function getLookupName(record: SourceRecord): string | undefined {
  const crcName = getCrcName(record);
  return crcName && cleanCrcName(crcName).toLowerCase();
}

/** Maps a name in lower case to a CAS number with a known formula. Later entries take priority. */
function indexCasNumbersByName(records: RecordMap, tables: SourceTables): Map<string, string> {
  const casNumbers = new Map<string, string>();
  // PubChem files many cis isomers under the name of the trans isomer that the handbook lists.
  const unlistedIdentities = [...tables.identity].filter(([casNumber]) => {
    const record = records.get(casNumber);
    return record === undefined || getCrcName(record) === undefined;
  });
  for (const [casNumber, { names, smiles }] of unlistedIdentities) {
    // A single enantiomer also lists the racemate's name, which is not its own.
    const synonyms = smiles.includes('@') ? [] : names.slice(1, RELIABLE_NAME_COUNT);
    synonyms
      .filter(name => name.search(STEREO_DESCRIPTOR_PATTERN) === -1)
      .forEach(name => casNumbers.set(name, casNumber));
  }
  for (const [casNumber, { names }] of unlistedIdentities) {
    casNumbers.set(names[0], casNumber);
  }
  for (const record of records.values()) {
    const name = record.teaching?.name.toLowerCase() ?? (record.identity && getLookupName(record));
    if (name !== undefined && !records.get(casNumbers.get(name) ?? '')?.teaching) {
      casNumbers.set(name, record.casNumber);
    }
  }
  return casNumbers;
}

/** Maps a name without stereodescriptors to its structure, or to null if its formulas differ. */
function indexStructuresByName(
  records: RecordMap,
  tables: SourceTables,
): Map<string, Identity | null> {
  const structures = new Map<string, Identity | null>();
  for (const [casNumber, identity] of tables.identity) {
    const record = records.get(casNumber);
    for (const name of [(record && getLookupName(record)) ?? '', ...identity.names.slice(0, 2)]) {
      const key = name.replace(STEREO_DESCRIPTOR_PATTERN, '');
      const isConsistent =
        !structures.has(key) || structures.get(key)?.hillFormula === identity.hillFormula;
      structures.set(key, isConsistent ? identity : null);
    }
  }
  return structures;
}

/**
 * Joins the tables on the CAS number. The handbook lists many racemates and stereoisomers under
 * numbers that have no identity row. Such a row joins the record of the same name, or else
 * borrows the formula of a stereoisomer.
 */
export function joinSourceTables(tables: SourceTables, elements: Element[]): SourceRecord[] {
  const records: RecordMap = new Map();
  const getRecord = (casNumber: string): SourceRecord =>
    records.get(casNumber) ?? createRecord(casNumber, tables);

  for (const tableName of Object.keys(tables) as TableName[]) {
    for (const casNumber of tables[tableName].keys()) {
      if (tableName !== 'identity' || hasSaltName(tables.identity.get(casNumber), elements)) {
        records.set(casNumber, getRecord(casNumber));
      }
    }
  }
  for (const { from, into } of CAS_MERGES) {
    mergeRecord(records, getRecord(from), getRecord(into));
  }
  const casNumbersByName = indexCasNumbersByName(records, tables);
  const structuresByName = indexStructuresByName(records, tables);
  for (const record of [...records.values()]) {
    const name = getLookupName(record);
    if (name === undefined || record.identity || record.teaching || record.crcInorganic) {
      continue;
    }
    const casNumber = casNumbersByName.get(name);
    const structure = structuresByName.get(name.replace(STEREO_DESCRIPTOR_PATTERN, ''));
    if (casNumber !== undefined) {
      mergeRecord(records, record, getRecord(casNumber));
    } else if (structure && record.crcOrganic) {
      const identity: Identity = {
        ...structure,
        pubChemId: null,
        iupacName: '',
        names: [],
        isIndustrial: false,
      };
      records.set(record.casNumber, { ...record, identity });
    }
  }
  return [...records.values()];
}

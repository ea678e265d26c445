import type { Element, Substance } from '../../../src/utils/catalog/types';

/** A row of the identifier tables, which come from PubChem. */
export interface Identity {
  pubChemId: number | null;
  /** Often wrong for salts and hydrates. */
  hillFormula: string;
  smiles: string;
  iupacName: string;
  /** In lower case, the usual name first. */
  names: string[];
  /** Listed in the short table of industrially important substances. */
  isIndustrial: boolean;
}

export interface Temperatures {
  meltingPointC: number | null;
  boilingPointC: number | null;
}

export interface CrcConstants extends Temperatures {
  name: string;
  /** Also for gases, whose values are below 0.03. */
  densityGPerCm3: number | null;
  hasRefractiveIndex: boolean;
}

export interface MolarVolume {
  phase: 'solid' | 'liquid';
  cm3PerMol: number;
}

export interface CrcThermodynamics {
  name: string;
  phases: Substance['thermochemistry'];
}

export interface TeachingSubstance {
  /** The row's index, which becomes the commonness rank. */
  rank: number;
  name: string;
  formula: string;
  isUsualIsomer: boolean;
  synonyms: string[];
}

/** Every table's row for one substance. */
export interface SourceRecord {
  casNumber: string;
  identity?: Identity;
  crcInorganic?: CrcConstants;
  crcOrganic?: CrcConstants;
  molarVolume?: MolarVolume;
  thermodynamics?: CrcThermodynamics;
  openNotebook?: Temperatures;
  wikidata?: Temperatures;
  teaching?: TeachingSubstance;
  element?: Element;
}

export type TableName = Exclude<keyof SourceRecord, 'casNumber'>;

/** Each table maps a CAS number to its row. */
export type SourceTables = { [Name in TableName]: Map<string, NonNullable<SourceRecord[Name]>> };

import type { PhysicalProperties, Substance } from '../../src/utils/catalog/types';
import type { AnalyzedFormula } from './formulas/analyzeFormula';
import type { SourceRecord } from './sources/types';

export type SourcedProperties = PhysicalProperties & Pick<Substance, 'sources'>;

/** A substance before the steps that compare it with the others. */
export interface Draft {
  record: SourceRecord;
  formula: AnalyzedFormula;
  /** The display name, then the synonyms. */
  names: string[];
  properties: SourcedProperties;
  thermochemistry: Substance['thermochemistry'];
}

export interface DroppedRecord {
  casNumber: string;
  name: string;
  reason: string;
}

export type ReportDrop = (record: SourceRecord, reason: string) => void;

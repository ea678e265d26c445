import type {
  DataSource,
  Phase,
  PhysicalState,
  SourcedProperty,
  Substance,
} from '../../utils/catalog/types';

/** The fields that many substances share, stored once per combination. */
export interface SharedFields {
  stateAt25C: PhysicalState;
  isDefaultIsomer: boolean;
  sublimes: boolean;
  decomposesOn: Substance['decomposesOn'];
  elementSymbol: string | null;
  sources: Partial<Record<SourcedProperty, DataSource>>;
}

/**
 * The content of substances.json: one array per field, by commonness rank. Hermes loads an array
 * of primitives in one instruction, and stores it in less bytecode than an array of records.
 */
export interface EncodedSubstances {
  /** The name and the synonyms, separated by "|". */
  names: string[];
  formulas: string[];
  molarMasses: number[];
  casNumbers: string[];
  meltingPointsC: (number | null)[];
  boilingPointsC: (number | null)[];
  densityValues: (number | null)[];
  /** Indexes into sharedFields. */
  sharedFieldIndexes: number[];
  sharedFields: SharedFields[];
  /** Only for the substances and phases that have a value. */
  thermochemistry: [
    rank: number,
    phase: Phase,
    formationEnthalpyKjPerMol: number | null,
    entropyJPerMolK: number | null,
  ][];
}

const NO_THERMOCHEMISTRY: Substance['thermochemistry'] = Object.freeze({});

export function decodeSubstances(encoded: EncodedSubstances): Substance[] {
  const substances = encoded.names.map((joinedNames, rank): Substance => {
    const synonyms = joinedNames.split('|');
    const name = synonyms.shift() as string;
    const shared = encoded.sharedFields[encoded.sharedFieldIndexes[rank]];
    // Each field is named because a spread takes several times as long on Hermes.
    return {
      id: encoded.casNumbers[rank],
      name,
      synonyms,
      formula: encoded.formulas[rank],
      molarMass: encoded.molarMasses[rank],
      elementSymbol: shared.elementSymbol,
      casNumber: encoded.casNumbers[rank],
      commonnessRank: rank,
      isDefaultIsomer: shared.isDefaultIsomer,
      stateAt25C: shared.stateAt25C,
      meltingPointC: encoded.meltingPointsC[rank],
      boilingPointC: encoded.boilingPointsC[rank],
      densityValue: encoded.densityValues[rank],
      densityUnit: shared.stateAt25C === 'gas' ? 'g/L' : 'g/cm3',
      sublimes: shared.sublimes,
      decomposesOn: shared.decomposesOn,
      thermochemistry: NO_THERMOCHEMISTRY,
      sources: shared.sources,
    };
  });
  for (const [rank, phase, formationEnthalpyKjPerMol, entropyJPerMolK] of encoded.thermochemistry) {
    const substance = substances[rank];
    substance.thermochemistry = {
      ...substance.thermochemistry,
      [phase]: { formationEnthalpyKjPerMol, entropyJPerMolK },
    };
  }
  return substances;
}

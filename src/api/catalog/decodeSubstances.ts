import type {
  DataSource,
  Phase,
  PhysicalState,
  SourcedProperty,
  Substance,
} from '../../utils/catalog/types';

/** A row of substances.json. Field names would double the file's size. */
export type EncodedSubstance = [
  /** The name and the synonyms, separated by "|". */
  names: string,
  formula: string,
  molarMass: number,
  casNumber: string,
  stateIndex: number,
  meltingPointC: number | null,
  boilingPointC: number | null,
  densityValue: number | null,
  flags: number,
  /** For each of SOURCED_PROPERTIES, an index into DATA_SOURCES or "-". */
  sourceDigits: string,
  /** For each of PHASES, the formation enthalpy and the entropy. */
  thermochemistry?: (number | null)[],
  elementSymbol?: string | null,
];

export const PHASES: Phase[] = ['solid', 'liquid', 'gas'];
export const STATES: PhysicalState[] = [...PHASES, 'aqueous', 'unknown'];
export const SOURCED_PROPERTIES: SourcedProperty[] = [
  'meltingPoint',
  'boilingPoint',
  'density',
  'thermochemistry',
];
export const DATA_SOURCES: DataSource[] = [
  'crc-inorganic',
  'crc-organic',
  'crc-molar-volume',
  'crc-thermodynamics',
  'open-notebook',
  'wikidata',
  'pubchem',
  'mendeleev',
  'ideal-gas',
];
export const FLAGS = {
  isDefaultIsomer: 1,
  sublimes: 2,
  decomposesOnMelting: 4,
  decomposesOnBoiling: 8,
};

function decodeThermochemistry(values: (number | null)[]): Substance['thermochemistry'] {
  const thermochemistry: Substance['thermochemistry'] = {};
  PHASES.forEach((phase, index) => {
    const formationEnthalpyKjPerMol = values[2 * index];
    const entropyJPerMolK = values[2 * index + 1];
    if (formationEnthalpyKjPerMol !== null || entropyJPerMolK !== null) {
      thermochemistry[phase] = { formationEnthalpyKjPerMol, entropyJPerMolK };
    }
  });
  return thermochemistry;
}

function decodeSources(sourceDigits: string): Substance['sources'] {
  const sources: Substance['sources'] = {};
  SOURCED_PROPERTIES.forEach((property, index) => {
    if (sourceDigits[index] !== '-') {
      sources[property] = DATA_SOURCES[Number(sourceDigits[index])];
    }
  });
  return sources;
}

function decodeDecomposition(flags: number): Substance['decomposesOn'] {
  if (flags & FLAGS.decomposesOnMelting) {
    return 'melting';
  }
  return flags & FLAGS.decomposesOnBoiling ? 'boiling' : null;
}

function decodeSubstance(row: EncodedSubstance, commonnessRank: number): Substance {
  const [
    names,
    formula,
    molarMass,
    casNumber,
    stateIndex,
    meltingPointC,
    boilingPointC,
    densityValue,
    flags,
    sourceDigits,
    thermochemistry,
    elementSymbol,
  ] = row;
  const [name, ...synonyms] = names.split('|');
  const stateAt25C = STATES[stateIndex];
  return {
    id: casNumber,
    name,
    synonyms,
    formula,
    molarMass,
    elementSymbol: elementSymbol ?? null,
    casNumber,
    commonnessRank,
    isDefaultIsomer: (flags & FLAGS.isDefaultIsomer) !== 0,
    stateAt25C,
    meltingPointC,
    boilingPointC,
    densityValue,
    densityUnit: stateAt25C === 'gas' ? 'g/L' : 'g/cm3',
    sublimes: (flags & FLAGS.sublimes) !== 0,
    decomposesOn: decodeDecomposition(flags),
    thermochemistry: thermochemistry ? decodeThermochemistry(thermochemistry) : {},
    sources: decodeSources(sourceDigits),
  };
}

export function decodeSubstances(rows: EncodedSubstance[]): Substance[] {
  return rows.map(decodeSubstance);
}

export type ElementCategory =
  | 'alkali'
  | 'alkaline-earth'
  | 'transition'
  | 'post-transition'
  | 'metalloid'
  | 'nonmetal'
  | 'halogen'
  | 'noble-gas'
  | 'lanthanide'
  | 'actinide'
  | 'unknown';

export type Phase = 'solid' | 'liquid' | 'gas';
export type PhysicalState = Phase | 'aqueous' | 'unknown';
export type DensityUnit = 'g/cm3' | 'g/L';

export interface PhysicalProperties {
  stateAt25C: PhysicalState;
  meltingPointC: number | null;
  boilingPointC: number | null;
  /** For a gas, the ideal-gas value in g/L at 25 °C and 1 atm. */
  densityValue: number | null;
  densityUnit: DensityUnit;
  /** At 1 atm the solid turns into gas: boilingPointC is the sublimation point. */
  sublimes: boolean;
  /** The transition that decomposition replaces or accompanies. */
  decomposesOn: 'melting' | 'boiling' | null;
}

export interface Isotope {
  massNumber: number;
  abundancePercent: number;
}

export interface Element extends PhysicalProperties {
  atomicNumber: number;
  symbol: string;
  name: string;
  /** In g/mol. Without a standard atomic weight, the mass number of a long-lived isotope. */
  atomicMass: number;
  hasStandardAtomicWeight: boolean;
  /** Pauling scale. */
  electronegativity: number | null;
  /** In kJ/mol. Null when unmeasured or when no stable anion exists. */
  electronAffinity: number | null;
  /** First ionization energy in kJ/mol. */
  ionizationEnergy: number | null;
  /** The single-bond covalent radius. */
  atomicRadiusPm: number | null;
  category: ElementCategory;
  group: number | null;
  period: number;
  /** 1-based. Rows 1 to 7 are the periods, 8 the lanthanides and 9 the actinides. */
  gridRow: number;
  /** 1-based. The lanthanides and actinides fill columns 3 to 17. */
  gridCol: number;
  /** For example "[He] 2s2 2p5". */
  electronConfiguration: string;
  /** Innermost shell first. */
  electronsPerShell: number[];
  /** The main oxidation states, ascending. */
  oxidationStates: number[];
  /** The other known oxidation states, ascending. */
  rareOxidationStates: number[];
  naturalIsotopes: Isotope[];
  /** Null for an element known since antiquity. */
  discoveryYear: number | null;
}

/** Standard values at 25 °C, per mole of the substance's formula. */
export interface Thermochemistry {
  formationEnthalpyKjPerMol: number | null;
  entropyJPerMolK: number | null;
}

export type DataSource =
  | 'crc-inorganic'
  | 'crc-organic'
  | 'crc-molar-volume'
  | 'crc-thermodynamics'
  | 'open-notebook'
  | 'wikidata'
  | 'pubchem'
  | 'mendeleev'
  | 'ideal-gas';

export type SourcedProperty = 'meltingPoint' | 'boilingPoint' | 'density' | 'thermochemistry';

export interface Substance extends PhysicalProperties {
  id: string;
  name: string;
  /** Most familiar first. */
  synonyms: string[];
  /** The conventional formula in plain form, such as "CuSO4·5H2O". */
  formula: string;
  molarMass: number;
  elementSymbol: string | null;
  casNumber: string | null;
  /** 0 is the most common substance. Equal to the index in Catalog.substances. */
  commonnessRank: number;
  /** True when the bare formula clearly means this substance and not one of its isomers. */
  isDefaultIsomer: boolean;
  thermochemistry: Partial<Record<Phase, Thermochemistry>>;
  sources: Partial<Record<SourcedProperty, DataSource>>;
}

/** Searchable text in one string, since Hermes scans a string far faster than it runs a loop. */
export interface SearchColumn {
  /** One line per term, most common substance first. Each word has a space on both sides. */
  text: string;
  /** Where each substance's first line starts, by commonness rank. */
  offsets: number[];
}

/** Computed by the catalog build, because building it on a phone takes seconds. */
export interface SubstanceIndex {
  /** A line for the name, then one for each synonym, as split by splitNameWords. */
  names: SearchColumn;
  /** A line for the formula, in lower case. */
  formulas: SearchColumn;
  /** The offsets of the lines in names.text, sorted by name key. */
  sortedNameOffsets: number[];
  /** By commonness rank. */
  hillFormulas: string[];
  /** Every commonness rank, sorted by Hill formula. */
  ranksByHillFormula: number[];
  /** Every commonness rank, sorted by CAS number as text. */
  ranksByCasNumber: number[];
  /** By commonness rank: the result of hashStructure, or UNKNOWN_STRUCTURE. */
  structureHashes: number[];
  /** The words that spelling suggestions draw on, by length, most common first. */
  wordsByLength: string[][];
}

export interface Catalog {
  readonly dataVersion: number;
  /** Ordered by atomic number. */
  readonly elements: Element[];
  /** Most common first. Decoded on first access. */
  readonly substances: Substance[];
  /** Loaded on first access. */
  readonly substanceIndex: SubstanceIndex;
}

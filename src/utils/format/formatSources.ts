import type { DataSource, SourcedProperty, Substance } from '../catalog/types';

const CRC_HANDBOOK = 'CRC Handbook';
const SOURCE_NAMES: Record<DataSource, string> = {
  'crc-inorganic': CRC_HANDBOOK,
  'crc-organic': CRC_HANDBOOK,
  'crc-molar-volume': CRC_HANDBOOK,
  'crc-thermodynamics': CRC_HANDBOOK,
  'open-notebook': 'Open Notebook Science',
  wikidata: 'Wikidata',
  pubchem: 'PubChem',
  mendeleev: 'mendeleev data set',
  'ideal-gas': 'Ideal gas law',
};
const PROPERTY_NAMES: [SourcedProperty, string][] = [
  ['density', 'Density'],
  ['meltingPoint', 'Melting point'],
  ['boilingPoint', 'Boiling point'],
  ['thermochemistry', 'Thermochemistry'],
];

/** One row for the molar mass, and one for each tabulated value that sources names. */
export function formatSources(sources: Substance['sources']): { name: string; value: string }[] {
  return [
    { name: 'Molar mass', value: 'IUPAC atomic weights' },
    ...PROPERTY_NAMES.flatMap(([property, name]) => {
      const source = sources[property];
      return source ? { name, value: SOURCE_NAMES[source] } : [];
    }),
  ];
}

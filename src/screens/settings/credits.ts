export interface Credit {
  name: string;
  description: string;
}

export const DATA_CREDITS: Credit[] = [
  {
    name: 'CRC Handbook of Chemistry and Physics',
    description:
      'Melting points, boiling points, densities and thermochemistry. Handbook figures, as redistributed by the chemicals package.',
  },
  {
    name: 'PubChem',
    description:
      'Structures, names and synonyms, and the elements’ electronegativities and densities.',
  },
  { name: 'Open Notebook Science', description: 'Melting points. CC0.' },
  { name: 'Wikidata', description: 'Melting and boiling points. CC0.' },
  {
    name: 'chemicals',
    description:
      'By Caleb Bell and contributors. Distributes the substance tables above. MIT License.',
  },
  {
    name: 'mendeleev',
    description:
      'The elements’ IUPAC atomic weights, melting and boiling points, isotopes and other properties. MIT License.',
  },
  { name: 'periodic-table-data', description: 'Distributes PubChem’s element table. MIT License.' },
];

export const DESIGN_CREDITS: Credit[] = [
  {
    name: 'Fira Sans',
    description:
      '© 2012–2015 The Mozilla Foundation and Telefonica S.A. SIL Open Font License 1.1.',
  },
  { name: 'Material Design Icons', description: 'By Pictogrammers. Apache License 2.0.' },
];

/** The copyright holder of each dependency in package.json. All of them use the MIT License. */
export const LIBRARY_COPYRIGHTS: Record<string, string> = {
  '@react-native-async-storage/async-storage': 'Krzysztof Borowy and contributors',
  '@react-native-clipboard/clipboard': 'Facebook, Inc.',
  '@react-native-vector-icons/material-design-icons': 'Joel Arvidsson',
  '@react-navigation/bottom-tabs': 'React Navigation Contributors',
  '@react-navigation/native': 'React Navigation Contributors',
  '@react-navigation/native-stack': 'React Navigation Contributors',
  '@reduxjs/toolkit': 'Mark Erikson',
  '@shopify/flash-list': 'Shopify Inc.',
  'fraction.js': 'Robert Eisele',
  'lodash.debounce': 'jQuery Foundation and other contributors',
  react: 'Meta Platforms, Inc. and affiliates',
  'react-native': 'Meta Platforms, Inc. and affiliates',
  'react-native-dropdown-picker': 'Hossein Zare and contributors',
  'react-native-gesture-handler': 'Software Mansion',
  'react-native-modal': 'React Native Community',
  'react-native-reanimated': 'Software Mansion',
  'react-native-safe-area-context': 'Th3rd Wave',
  'react-native-screens': 'Software Mansion',
  'react-native-svg': 'Horcrux',
  'react-native-uuid': 'Eugene Hauptmann',
  'react-native-worklets': 'Software Mansion',
  'react-redux': 'Dan Abramov',
  'redux-persist': 'Zack Story',
  'unicode-segmenter': 'Hyeseong Kim',
  valibot: 'Fabian Hiller',
};

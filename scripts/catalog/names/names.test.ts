import { createCrcRow, createIdentity } from '../createTestRows';
import { cleanCrcName } from './cleanCrcName';
import { createNameVocabulary } from './createNameVocabulary';
import { isRedundantSynonym } from './isRedundantSynonym';
import { normalizeIupacName } from './normalizeIupacName';
import { restoreCase } from './restoreCase';

test.each([
  ['Cesium aluminum sulfate', 'Caesium aluminium sulfate'],
  ['Magnesium oxide', 'Magnesium oxide'],
  ['Silver(I) nitrate', 'Silver nitrate'],
  ['2-Nonanol, (±)-', '2-Nonanol'],
  ['3-Heptanol, (S)-', '(S)-3-Heptanol'],
  ['Lead(II) carbonate, basic', 'Basic lead(II) carbonate'],
  ['1,2-Ethanediamine, dihydrochloride', '1,2-Ethanediamine dihydrochloride'],
  ['Bromocresol Green', 'Bromocresol green'],
])('cleanCrcName turns %s into %s', (crcName, expected) => {
  expect(cleanCrcName(crcName)).toBe(expected);
});

test.each([
  ['2-tert-butyl-1h-indole', 'N', '2-tert-Butyl-1H-indole'],
  ['(2s,3r)-2-amino-3-hydroxybutanoic acid', 'N', '(2S,3R)-2-Amino-3-hydroxybutanoic acid'],
  ['n,n-dimethylaniline', 'N', 'N,N-Dimethylaniline'],
  ['n-butylamine', 'N', 'n-Butylamine'],
  ['n-1-decene', 'C', 'n-1-Decene'],
  ['.alpha.-methyl-l-tyrosine', 'N', 'α-Methyl-L-tyrosine'],
  ['o-toluidine', 'N', 'o-Toluidine'],
  ['iron(iii) chloride', '', 'Iron(III) chloride'],
])('restoreCase turns %s (SMILES %s) into %s', (name, smiles, expected) => {
  expect(restoreCase(name, { iupacName: '', smiles })).toBe(expected);
});

test.each([
  ['3,5-bis(chloranyl)-2-oxidanyl-benzaldehyde', '3,5-dichloro-2-hydroxybenzaldehyde'],
  ['5-methyl-2-propan-2-yl-phenol', '5-methyl-2-propan-2-ylphenol'],
  ['2,3,4-tris(fluoranyl)aniline', '2,3,4-trifluoroaniline'],
])('normalizeIupacName turns %s into %s', (name, expected) => {
  expect(normalizeIupacName(name)).toBe(expected);
});

describe('createNameVocabulary', () => {
  const vocabulary = createNameVocabulary([
    { casNumber: '1', crcOrganic: createCrcRow('Caffeine') },
    { casNumber: '2', identity: createIdentity('', '', ['2-chlorophenol', 'chlorophenol']) },
    { casNumber: '3', identity: createIdentity('', '', ['4-chlorophenol', 'chlorophenol']) },
  ]);

  test.each(['ethyl alcohol', '2,4-dinitrophenol', '8-chlorocaffeine'])('accepts %s', name => {
    expect(vocabulary.isChemicalName(name)).toBe(true);
  });

  test.each([
    'brn 1757593',
    '64-17-5',
    'jaysol s',
    'phenol, 2,4-dinitro-',
    'aethanol',
    'ethanol [jan]',
    'chlorbenzol',
  ])('rejects %s', name => {
    expect(vocabulary.isChemicalName(name)).toBe(false);
  });

  test('reports a name that several structures share', () => {
    expect(['chlorophenol', '2-chlorophenol'].map(vocabulary.isSharedName)).toEqual([true, false]);
  });
});

test.each([
  ['Diethylurea', 'N,N-Diethylurea', true],
  ['Hexaconazol', 'Hexaconazole', true],
  ['S-Methoprene', 'Methoprene', true],
  ['Acetic acid ethenyl ester', 'Vinyl acetate', true],
  ['Butan-1-amine', 'Butylamine', false],
])('isRedundantSynonym for %s beside %s is %s', (synonym, name, expected) => {
  expect(isRedundantSynonym(synonym, [name])).toBe(expected);
});

import { hashStructure } from '../../../src/utils/catalog/structure/hashStructure';
import { readSmiles } from './readSmiles';

function hashSmiles(smiles) {
  return hashStructure(readSmiles(smiles));
}

test.each([
  ['CC(=O)O', [3, 0, 0, 1]],
  ['C1=CC=CC=C1', [1, 1, 1, 1, 1, 1]],
  ['C[C@@H](Cl)C#N', [3, 1, 0, 0, 0]],
  ['C[N+](=O)[O-]', [3, 0, 0, 0]],
])('counts the hydrogen on each atom of %s', (smiles, expected) => {
  expect(readSmiles(smiles).map(atom => atom.hydrogenCount)).toEqual(expected);
});

test.each(['', '[Na+].[Cl-]', '[2H]O[2H]'])('reads no structure from "%s"', smiles => {
  expect(readSmiles(smiles)).toBeNull();
});

test('the hash ignores the order of the atoms', () => {
  expect(hashSmiles('OC1=CC=CC=C1C')).toBe(hashSmiles('CC1=C(C=CC=C1)O'));
});

test('the hash tells positional isomers apart', () => {
  expect(hashSmiles('CCCCC(C)CCCCCC')).not.toBe(hashSmiles('CCCCCC(C)CCCCC'));
});

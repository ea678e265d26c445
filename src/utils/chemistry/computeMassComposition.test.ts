import { loadCatalog } from '../../api/catalog/loadCatalog';
import { computeMassComposition } from './computeMassComposition';
import { parseFormula } from './parsing/parseFormula';

const catalog = loadCatalog();

test.each([
  ['NH3', ['N 82.24', 'H 17.76']],
  ['CH3COOH', ['O 53.28', 'C 40.00', 'H 6.71']],
  ['CuSO4·5H2O', ['O 57.67', 'Cu 25.45', 'S 12.84', 'H 4.04']],
  ['D2O', ['O 79.89', 'D 20.11']],
])('gives the shares of %s, largest first', (formula, expected) => {
  const shares = computeMassComposition(parseFormula(formula, catalog).formula, catalog);

  expect(shares.map(share => `${share.symbol} ${share.massPercent.toFixed(2)}`)).toEqual(expected);
});

import { typesetFormula } from './typesetFormula';

test.each([
  ['SO4^2-', 'SO₄²⁻'],
  ['[Cu(NH3)4]^2+', '[Cu(NH₃)₄]²⁺'],
  ['CaSO4·0.5H2O', 'CaSO₄·0.5H₂O'],
  ['Fe0.95O', 'Fe₀.₉₅O'],
  ['2H^+ + 2e^- → H2(g)', '2H⁺ + 2e⁻ → H₂(g)'],
])('typesets %s', (plainText, typesetText) => {
  expect(typesetFormula(plainText)).toBe(typesetText);
});

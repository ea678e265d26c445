import { formatEquation } from './formatEquation';
import { splitBalancedText } from './splitBalancedText';

test.each([
  ['12H2O', 12, 'H2O', ''],
  ['Ca(OH)2(aq)', 1, 'Ca(OH)2', '(aq)'],
  ['2Al(OH)', 2, 'Al(OH)', ''],
  ['3C(s, graphite)', 3, 'C', '(s, graphite)'],
  ['SO4^2-(aq)', 1, 'SO4^2-', '(aq)'],
  ['2e^-', 2, 'e^-', ''],
  ['CuSO4·5H2O↓', 1, 'CuSO4·5H2O', '↓'],
])('splits the term %s', (termText, coefficient, formula, stateLabel) => {
  expect(splitBalancedText(`${termText} → X`)[0]).toEqual({
    side: 'reactant',
    coefficient,
    formula,
    stateLabel,
  });
});

test('formatEquation restores the text', () => {
  const balancedText = 'Cu(s) + 2Ag^+(aq) → Cu^2+(aq) + 2Ag(s)';

  expect(formatEquation({ species: splitBalancedText(balancedText) })).toBe(balancedText);
});

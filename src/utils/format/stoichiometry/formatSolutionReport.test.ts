import { createStoichiometryForm } from '../../../../test/createStoichiometryForm';
import { solveForm } from '../../chemistry/stoichiometry/form/solveForm';
import { formatSolutionReport } from './formatSolutionReport';

test('writes the equation, the conditions, every row and the heat', () => {
  const form = createStoichiometryForm('H2 + O2 -> H2O(g)', {
    H2: { amount: '4 g' },
    O2: { amount: '40 g' },
    H2O: { actualAmount: '30 g' },
  });

  expect(formatSolutionReport(solveForm(form).solution, 4)).toBe(`2H2 + O2 → 2H2O(g)
Gases at STP · 0 °C, 1 atm

H2 (Hydrogen, gas, 2.016 g/mol)
  Entered: 4 g
  Reacts: 1.984 mol, 4.000 g, 44.47 L
  Limiting: 4.000 g supplied · 4.000 g used · all used

O2 (Oxygen, gas, 32.00 g/mol)
  Entered: 40 g
  Reacts: 0.9921 mol, 31.74 g, 22.24 L
  Excess: 40.00 g supplied · 31.74 g used · 8.256 g left over

H2O (Water, gas, 18.02 g/mol)
  Isolated amount 30 g
  Forms: 1.984 mol, 35.74 g, 44.47 L
  Percent yield: 83.93%

Heat released: 479.8 kJ (ΔH = −479.8 kJ at 25 °C)`);
});

import { createStoichiometryForm } from '../../../../../test/createStoichiometryForm';
import { solveForm } from '../../../chemistry/stoichiometry/form/solveForm';
import { createGasConditions } from '../../../chemistry/stoichiometry/gasConditions';
import { listSolutionSteps } from './listSolutionSteps';

const ZINC_IN_ACID = 'Zn + HCl(aq) -> ZnCl2 + H2';
const EIGHTY_PERCENT_YIELD = { expectedYield: { text: '80', unit: '%' } };

function getStepLines(title, entries, overrides) {
  const { solution } = solveForm(createStoichiometryForm(ZINC_IN_ACID, entries, overrides));
  const { lines } = listSolutionSteps(solution, 4).find(step => step.title === title);
  return lines.map(({ text, result }) => (result ? `${text} = ${result}` : text));
}

test('converts the typed unit and allows for purity before dividing by the molar mass', () => {
  expect(
    getStepLines('Find the moles of Zn', { Zn: { amount: '500 mg', purity: '90 %' } }),
  ).toEqual([
    '500 mg = 0.5 g',
    'Pure substance: 0.5 g × 90% = 0.4500 g',
    'n = m ÷ M = 0.4500 g ÷ 65.38 g/mol = 0.006883 mol',
  ]);
});

test('goes from a volume to moles through density and mass percent', () => {
  const entries = { HCl: { amount: '5 mL', purity: '37 %', density: '1.19 g/mL' } };

  expect(getStepLines('Find the moles of HCl', entries)).toEqual([
    'm = ρ × V = 1.19 g/mL × 5 mL = 5.950 g',
    'Pure substance: 5.950 g × 37% = 2.202 g',
    'n = m ÷ M = 2.202 g ÷ 36.46 g/mol = 0.06038 mol',
  ]);
});

test('applies the mole ratio, then finds the mass and the volume', () => {
  const entries = { HCl: { amount: '100 mL', concentration: '2 mol/L' } };

  expect(getStepLines('Find the H₂ that forms', entries)).toEqual([
    'n = 0.2000 mol × (1 H₂ ÷ 2 HCl) = 0.1000 mol',
    'm = n × M = 0.1000 mol × 2.016 g/mol = 0.2016 g',
    'V = n × Vm = 0.1000 mol × 22.414 L/mol = 2.241 L',
  ]);
});

test('compares the reactants by their coefficients', () => {
  const entries = { Zn: { amount: '1 mol' }, HCl: { amount: '1.5 equiv' } };

  expect(getStepLines('Find the limiting reagent', entries)).toEqual([
    'Divide each amount by its coefficient.',
    'Zn: 1.000 mol ÷ 1 = 1.000 mol',
    'HCl: 1.500 mol ÷ 2 = 0.7500 mol',
    'The smallest runs out first: HCl.',
  ]);
});

test('scales a reagent up for the expected yield and its purity', () => {
  const entries = { Zn: { purity: '50 %' }, ZnCl2: { amount: '1 mol' } };

  expect(getStepLines('Find how much Zn to take', entries, EIGHTY_PERCENT_YIELD)).toEqual([
    'Allow for losses: 1.000 mol ÷ 80.00% = 1.250 mol',
    'm = n × M ÷ purity = 1.250 mol × 65.38 g/mol ÷ 50% = 163.5 g',
  ]);
});

test('derives the molar volume for custom conditions', () => {
  const conditions = createGasConditions({ value: 77, unit: '°F' }, { value: 740, unit: 'mmHg' });
  const overrides = { conditionsResult: { ok: true, conditions } };

  expect(
    getStepLines('Find the molar volume of a gas', { Zn: { amount: '1 g' } }, overrides),
  ).toEqual([
    'T = 77 °F = 298.15 K',
    'p = 740 mmHg = 98.66 kPa',
    'Vm = R × T ÷ p = 8.314 L·kPa/(mol·K) × 298.15 K ÷ 98.66 kPa = 25.13 L/mol',
  ]);
});

test('brackets a divisor that has a power of ten', () => {
  const entries = { Zn: { amount: '0.001 mmol' }, HCl: { solutionVolume: '5 µL' } };

  expect(getStepLines('Find the concentration of HCl', entries)).toContain(
    'c = n ÷ V = 2.000 × 10⁻⁶ mol ÷ (5 × 10⁻⁶ L) = 0.4000 mol/L',
  );
});

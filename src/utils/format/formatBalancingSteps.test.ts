import { getBalanceSuccess } from '../../../test/equationHelpers';
import { getBalancingSteps } from '../chemistry';
import { formatBalancingSteps } from './formatBalancingSteps';

function getStepLines(inputText) {
  const { equation } = getBalanceSuccess(inputText);
  const [, conservation, solution, scaling] = formatBalancingSteps(
    equation,
    getBalancingSteps(equation),
  ).map(({ lines }) => lines.map(({ text, result }) => (result ? `${text} = ${result}` : text)));
  return { conservation, solution, scaling };
}

test('writes one equation per element and one for the charge', () => {
  expect(getStepLines('Cl2 + OH- -> Cl- + ClO3- + H2O').conservation).toEqual([
    'Cl: 2a = c + d',
    'O: b = 3d + e',
    'H: b = 2e',
    'Charge: −b = −c − d',
  ]);
});

test('solves by substitution where one unknown is left at a time', () => {
  expect(getStepLines('C2H6 + O2 -> CO2 + H2O').solution).toEqual([
    'Set a = 1',
    'From C, c = 2',
    'From H, d = 3',
    'From O, b = 7/2',
  ]);
});

test('says so when the remaining unknowns need solving together', () => {
  expect(getStepLines('Cu + HNO3 -> Cu(NO3)2 + NO + H2O').solution).toContainEqual(
    expect.stringMatching(/^Solving the rest together/),
  );
});

test('scales by the least common denominator', () => {
  expect(getStepLines('H2 + O2 -> H2O').scaling).toEqual([
    'Multiply by the least common denominator, 2.',
    'a = 1 × 2 = 2',
    'b = 1/2 × 2 = 1',
    'c = 1 × 2 = 2',
  ]);
});

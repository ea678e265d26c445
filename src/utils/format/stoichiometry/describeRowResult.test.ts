import { createStoichiometryForm } from '../../../../test/createStoichiometryForm';
import { solveForm } from '../../chemistry/stoichiometry/form/solveForm';
import { describeRowResult } from './describeRowResult';

function describeRows(entries) {
  const { solution } = solveForm(createStoichiometryForm('Zn + HCl(aq) -> ZnCl2 + H2', entries));
  return solution.rows.map((_, rowIndex) => describeRowResult(solution, rowIndex, 4));
}

test('every row follows the unit of the known mass', () => {
  const rows = describeRows({ Zn: { amount: '500 mg' } });

  expect(rows.map(row => row.mass.unit)).toEqual(['mg', 'mg', 'mg', 'mg']);
});

test('the unit selected on a blank row is the unit of its result', () => {
  expect(describeRows({ Zn: { amount: '5 g' }, H2: { amount: ' mL' } })[3].volume.unit).toBe('mL');
});

test('a solution is left over in the volume unit that it was entered in', () => {
  const rows = describeRows({
    Zn: { amount: '10 mmol' },
    HCl: { amount: '50 mL', concentration: '1 mol/L' },
  });

  expect(rows[1].supply).toMatchObject({
    outcome: '30.00 mL left over',
    usage: { text: '50.00 mL supplied · 20.00 mL used' },
  });
});

test('a yield over 100% carries a warning', () => {
  const rows = describeRows({ Zn: { amount: '1 mol' }, H2: { actualAmount: '1.2 mol' } });

  expect(rows[3].answers).toEqual([
    { name: 'Percent yield', value: '120.0%', warning: expect.stringContaining('Over 100%') },
  ]);
});

import { equationBalanced } from './equationSlice';
import { sessionReset } from './sessionReset';
import { settingsChanged } from './settingsSlice';
import {
  conditionsChosen,
  entriesRestored,
  rowStateChosen,
  rowTextChanged,
  stoichiometrySlice,
} from './stoichiometrySlice';

const reduceActions = (...actions) => actions.reduce(stoichiometrySlice.reducer, undefined);
const createBalancedAction = balancedText => equationBalanced({ inputText: '', balancedText });

const WATER_BALANCED = createBalancedAction('2H2 + O2 → 2H2O');
const AMMONIA_BALANCED = createBalancedAction('3H2 + N2 → 2NH3');
const AMOUNT_TYPED = rowTextChanged({ rowIndex: 0, field: 'amount', text: '4' });

test('keeps the entries when the same equation is balanced again', () => {
  const state = reduceActions(WATER_BALANCED, AMOUNT_TYPED, WATER_BALANCED);

  expect(state.rows[0].fields.amount.text).toBe('4');
});

test('clears the entries on a session reset', () => {
  const state = reduceActions(WATER_BALANCED, AMOUNT_TYPED, sessionReset());

  expect(state).toEqual(stoichiometrySlice.getInitialState());
});

test('does not restore entries into another equation', () => {
  const { rows, expectedYield, balancedText } = reduceActions(WATER_BALANCED, AMOUNT_TYPED);

  const state = reduceActions(
    AMMONIA_BALANCED,
    entriesRestored({ rows, expectedYield, balancedText }),
  );

  expect(state.rows[0].fields.amount.text).toBe('');
});

test('follows a new default for the gas conditions', () => {
  const state = reduceActions(
    conditionsChosen('custom'),
    settingsChanged({ gasConditions: 'SATP' }),
  );

  expect(state.conditionsChoice).toBeNull();
});

test('drops the concentration of a row that is made a gas', () => {
  const state = reduceActions(
    rowTextChanged({ rowIndex: 0, field: 'concentration', text: '1' }),
    rowStateChosen({ rowIndex: 0, state: 'gas' }),
  );

  expect(state.rows[0].fields.concentration.text).toBe('');
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';
import { fillField, pressButton, renderApp, submitEquation } from '../../../test/renderApp';

const getField = () => screen.getByLabelText('Equation');
let services;

beforeEach(async () => {
  services = await renderApp();
});

describe('typing', () => {
  test('shows the reading of an unfinished equation, and no error', async () => {
    await fillField('Equation', 'fe3+ + OH- -> Fe(O');

    expect(screen.getByText('Fe³⁺ + OH⁻ →')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('withdraws the result once the text changes', async () => {
    await submitEquation('H2 + O2 -> H2O');
    await fillField('Equation', 'H2 + O2 -> H2O2');

    expect(screen.queryByText('Balanced')).toBeNull();
  });

  test('balances on the Return key', async () => {
    await fillField('Equation', 'N2 + H2 -> NH3');
    fireEvent(getField(), 'submitEditing');

    expect(screen.getByLabelText('N2 + 3H2 → 2NH3')).toBeOnTheScreen();
  });

  test('inserts successive helper keys at the cursor', async () => {
    await fillField('Equation', 'CO');
    fireEvent(getField(), 'focus');
    fireEvent(getField(), 'selectionChange', { nativeEvent: { selection: { start: 1, end: 1 } } });
    await pressButton('Insert 1');
    await pressButton('Insert 2');

    expect(getField()).toHaveDisplayValue('C12O');
  });

  test('hides the helper keys with the keyboard', () => {
    fireEvent(getField(), 'focus');
    act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

    expect(screen.queryByRole('button', { name: 'Insert 1' })).toBeNull();
  });
});

describe('errors', () => {
  test('announces the error', async () => {
    await submitEquation('H2 + O2');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Missing arrow');
  });

  test('marks the offending characters', async () => {
    await submitEquation('Na + Xq2 -> NaCl');

    expect(screen.getByText('Xq')).toHaveStyle({ backgroundColor: '#B3261E' });
  });

  test('applies a suggestion when it is tapped', async () => {
    await submitEquation('CH4 + O2 -> C02 + H2O');
    await pressButton('Did you mean: CH4 + O2 → CO2 + H2O');

    expect(getField()).toHaveDisplayValue('CH4 + O2 -> CO2 + H2O');
    expect(screen.getByLabelText('CH4 + 2O2 → CO2 + 2H2O')).toBeOnTheScreen();
  });
});

describe('a result', () => {
  test('has a charge row for ions', async () => {
    await submitEquation('Cu + Ag+ -> Cu2+ + Ag');

    expect(screen.getByLabelText('Charge: +2 left, +2 right')).toBeOnTheScreen();
  });

  test.each([
    ['2H2 + O2 -> 2H2O', 'Your coefficients were right'],
    ['H2 + 1/2 O2 -> H2O', 'Your coefficients balance too'],
    [
      '2H2 + O2 -> H2O',
      'H was 4 on the left and 2 on the right. O was 2 on the left and 1 on the right.',
    ],
    ['NO + O3 -> NO2 + O2', 'Balanced as written; other balances exist'],
    ['CS(s) -> CS(g)', 'Check the element symbols'],
    ['CH4 + O2 -> CO2 + H2O', 'Combustion'],
  ])('comments on %s', async (inputText, comment) => {
    await submitEquation(inputText);

    expect(screen.getByText(comment)).toBeOnTheScreen();
  });

  test('shows its steps', async () => {
    await submitEquation('H2 + O2 -> H2O');
    await pressButton('Show steps');

    expect(screen.getByText('H: 2a = 2c')).toBeOnTheScreen();
  });

  test('is shared as plain text', async () => {
    await submitEquation('H₂ + O₂ → H₂O');
    await pressButton('Share equation');

    expect(services.share.shareText).toHaveBeenCalledWith('2H2 + O2 → 2H2O');
  });

  test('shows that it is saved', async () => {
    await submitEquation('H2 + O2 -> H2O');
    await pressButton('Save to Favorites');

    expect(screen.getByRole('button', { name: 'Save to Favorites' })).toBeSelected();
  });

  test('opens in Stoichiometry', async () => {
    await submitEquation('H2 + O2 -> H2O');
    await pressButton('Stoichiometry');

    expect(screen.getByLabelText('Amount of H2')).toBeOnTheScreen();
  });

  test("opens a species' detail", async () => {
    await submitEquation('H2 + O2 -> H2O');
    await pressButton('H2O, Water, 18.02 g/mol');

    expect(screen.getByLabelText(/^Molar mass: 18.02/)).toBeOnTheScreen();
  });

  test('names the isomer that the user chooses', async () => {
    await submitEquation('C2H6O + O2 -> CO2 + H2O');
    await pressButton('Change which C2H6O');
    fireEvent.press(screen.getByRole('radio', { name: 'Dimethyl ether' }));

    expect(screen.getByLabelText('C2H6O, Dimethyl ether, 46.07 g/mol')).toBeOnTheScreen();
  });
});

test.each([
  'Burning propane',
  'With brackets',
  'Ions and states',
  'A half-reaction',
  'A hydrate',
  'In words',
])('balances the example "%s"', async caption => {
  await pressButton(new RegExp(`^${caption}`));

  expect(screen.getByText('Balanced')).toBeOnTheScreen();
});

test('reopens a recent equation as it was typed', async () => {
  await submitEquation('h2 + o2 = h2o');
  await pressButton('Clear equation');
  await pressButton('Recent: 2 H2 + O2 → 2 H2O');

  expect(getField()).toHaveDisplayValue('h2 + o2 = h2o');
});

test('shows how each example in the help sheet is read', async () => {
  await pressButton('How to type equations');

  expect(screen.getByText('SO₄²⁻')).toBeOnTheScreen();
});

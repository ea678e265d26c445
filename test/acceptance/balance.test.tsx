import { screen } from '@testing-library/react-native';
import { renderApp, submitEquation } from '../renderApp';

beforeEach(() => renderApp());

test('balances a simple equation and checks its atoms', async () => {
  await submitEquation('H2 + O2 -> H2O');

  expect(screen.getByLabelText('2H2 + O2 → 2H2O')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hydrogen: 4 left, 4 right')).toBeOnTheScreen();
  expect(screen.getByLabelText('Oxygen: 2 left, 2 right')).toBeOnTheScreen();
});

test('balances an equation with parentheses', async () => {
  await submitEquation('Al + H2SO4 = Al2(SO4)3 + H2');

  expect(screen.getByLabelText('2Al + 3H2SO4 → Al2(SO4)3 + 3H2')).toBeOnTheScreen();
});

test('names an unknown element and keeps the input', async () => {
  await submitEquation('Xq + O2 -> XqO');

  expect(screen.getByRole('alert')).toHaveTextContent("Unknown element 'Xq' at position 1");
  expect(screen.getByLabelText('Equation')).toHaveDisplayValue('Xq + O2 -> XqO');
});

test('refuses an equation with several independent balances', async () => {
  await submitEquation('H2 + O2 -> H2O + H2O2');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Several independent balances exist; split into separate reactions',
  );
});

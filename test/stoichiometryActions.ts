import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  selectOption,
  submitEquation,
} from './renderApp';

const SHEET_ANIMATION_DURATION_MS = 500;

export async function openCalculator(inputText: string) {
  const services = await renderApp();
  await submitEquation(inputText);
  await pressButton('Stoichiometry');
  return services;
}

export async function enterAmount(formula: string, text: string, unit?: string) {
  await fillField(`Amount of ${formula}`, text);
  if (unit) {
    await selectOption(`Unit of ${formula}`, unit);
  }
}

export async function calculateFrom(formula: string, text: string, unit?: string) {
  await enterAmount(formula, text, unit);
  await pressButton('Calculate');
}

/** options maps the name of a field in the sheet to its text. */
export async function enterOptions(formula: string, options: Record<string, string>) {
  await pressButton(`Options for ${formula}`);
  await advanceTime(SHEET_ANIMATION_DURATION_MS);
  for (const [name, text] of Object.entries(options)) {
    await fillField(name, text);
  }
  await pressButton('Done');
  await advanceTime(SHEET_ANIMATION_DURATION_MS);
}

export function toggleLimitingMode() {
  fireEvent.press(screen.getByRole('switch', { name: 'Limiting reagent' }));
}

export function expectLabel(label: string | RegExp) {
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

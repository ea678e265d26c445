import { fillFields, openAmountTool, openComposition } from '../courseToolActions';
import {
  expect,
  fillField,
  openApp,
  pressButton,
  selectOption,
  submitEquation,
  test,
} from '../previewTest';

test.beforeEach(({ page }) => openApp(page));

test('the enthalpy of combustion follows the state of the water', async ({ page }) => {
  await submitEquation(page, 'CH4 + O2 -> CO2 + H2O');
  await expect(page.getByText('ΔH° = −890.5 kJ')).toBeVisible();

  await submitEquation(page, 'CH4 + O2 -> CO2 + H2O(g)');
  await expect(page.getByText('ΔH° = −802.5 kJ')).toBeVisible();
});

test('a solution is stated as a bench instruction', async ({ page }) => {
  await openAmountTool(page, 'glucose', 'Prepare');
  await selectOption(page, 'Unit for Volume of solution', 'L');
  await fillFields(page, { Concentration: '0.3', 'Volume of solution': '0.5' });

  await expect(page.getByText('Weigh 27.02 g and make up to 500.0 mL')).toBeVisible();
});

test('a dilution to a higher concentration is refused', async ({ page }) => {
  await openAmountTool(page, 'sucrose', 'Dilute');
  await fillFields(page, {
    'Stock concentration': '1',
    'Final concentration': '2',
    'Final volume': '50',
  });

  await expect(page.getByRole('alert')).toHaveText('A dilution cannot raise the concentration');
});

test('a composition with oxygen by difference leads to its substance', async ({ page }) => {
  await openComposition(page, { C: '49.48', H: '5.19', N: '28.85' });
  await pressButton(page, 'Add 16.48% oxygen');
  await fillField(page, 'Molar mass', '194');
  await pressButton(page, 'Caffeine');

  await expect(page.getByRole('button', { name: 'Amounts and solutions' })).toBeVisible();
});

import type { Page } from '@playwright/test';
import { expect, fillField, openApp, pressButton, submitEquation, test } from '../previewTest';

const getField = (page: Page) => page.getByRole('textbox', { name: 'Equation' });
const getEquation = (page: Page, name: string) => page.getByRole('math', { name, exact: true });

test.beforeEach(({ page }) => openApp(page));

test('balances a simple equation and checks its atoms', async ({ page }) => {
  await submitEquation(page, 'H2 + O2 -> H2O');

  await expect(getEquation(page, '2H2 + O2 → 2H2O')).toBeVisible();
  await expect(page.getByLabel('Hydrogen: 4 left, 4 right')).toBeVisible();
  await expect(page.getByLabel('Oxygen: 2 left, 2 right')).toBeVisible();
});

test('balances an equation with parentheses', async ({ page }) => {
  await submitEquation(page, 'Al + H2SO4 = Al2(SO4)3 + H2');

  await expect(getEquation(page, '2Al + 3H2SO4 → Al2(SO4)3 + 3H2')).toBeVisible();
});

test('names an unknown element and keeps the input', async ({ page }) => {
  await submitEquation(page, 'Xq + O2 -> XqO');

  await expect(page.getByRole('alert')).toHaveText("Unknown element 'Xq' at position 1");
  await expect(getField(page)).toHaveValue('Xq + O2 -> XqO');
});

test('refuses an equation with several independent balances', async ({ page }) => {
  await submitEquation(page, 'H2 + O2 -> H2O + H2O2');

  await expect(page.getByRole('alert')).toHaveText(
    'Several independent balances exist; split into separate reactions',
  );
});

test('balances on the Return key', async ({ page }) => {
  await fillField(page, 'Equation', 'Fe + O2 -> Fe2O3');
  await page.keyboard.press('Enter');

  await expect(getEquation(page, '4Fe + 3O2 → 2Fe2O3')).toBeVisible();
  await expect(getField(page)).toHaveValue('Fe + O2 -> Fe2O3');
});

test('helper keys insert at the cursor and leave the field focused', async ({ page }) => {
  await getField(page).pressSequentially('CO');
  await page.keyboard.press('ArrowLeft');
  await pressButton(page, 'Insert 1');
  await page.getByRole('button', { name: 'Insert 2' }).tap();
  await page.keyboard.type('H');

  await expect(getField(page)).toHaveValue('C12HO');
  await expect(getField(page)).toBeFocused();
});

test('copies the plain result', async ({ page }) => {
  await submitEquation(page, 'H2(g) + O2(g) -> H2O(l)');
  await pressButton(page, 'Copy equation');

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('2H2(g) + O2(g) → 2H2O(l)');
});

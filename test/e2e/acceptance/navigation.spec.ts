import { expect, openApp, test } from '../previewTest';

const KEY_PRESS_COUNT = 30;

test('keyboard focus never enters a tab that mounted in the background', async ({ page }) => {
  await openApp(page);
  await page.getByText('No favorites yet').waitFor({ state: 'attached' });

  for (let pressIndex = 0; pressIndex < KEY_PRESS_COUNT; pressIndex += 1) {
    await page.keyboard.press('Tab');

    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0, { timeout: 100 });
  }
});

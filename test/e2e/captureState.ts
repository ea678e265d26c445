import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { expect, openApp, test } from './previewTest';

const OUTPUT_DIRECTORY = 'build/screenshots';
const DEFAULT_FONT_SIZE = 16;
const LARGE_TEXT_SCALE = 1.5;
const TRANSITION_DURATION_MS = 400;
const IDLE_TIMEOUT_MS = 5000;
const COLOR_SCHEMES = ['light', 'dark'] as const;

const LAYOUTS = {
  '390': { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  '320': { viewport: { width: 320, height: 568 }, insets: { top: 20 } },
  landscape: { viewport: { width: 844, height: 390 }, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  'large-text': { viewport: { width: 320, height: 693 }, insets: { top: 20 } },
};

type LayoutName = keyof typeof LAYOUTS;

const PHONE_LAYOUTS: LayoutName[] = ['390', '320'];

/** Imitates the system text size, which browsers lack. The app caps titles, tabs and cells. */
async function enlargeText(page: Page) {
  await page.evaluate(scale => {
    const textElements = [...document.querySelectorAll<HTMLElement>('[dir=auto], span')];
    const measurements = textElements
      .filter(element => !element.closest('[role=tab], [aria-label="Periodic table"]'))
      .map(element => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      })
      .filter(({ fontFamily, fontSize }) => fontFamily.includes('FiraSans') && fontSize !== '28px');
    for (const { element, fontSize, lineHeight } of measurements) {
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, LARGE_TEXT_SCALE);
}

async function applyColorScheme(page: Page, colorScheme: (typeof COLOR_SCHEMES)[number]) {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(TRANSITION_DURATION_MS);
}

async function findSeriousViolations(page: Page, ignoredRuleIds: string[]) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    'axe.run({ resultTypes: ["violations"] })',
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .filter(({ id }) => !ignoredRuleIds.includes(id))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
}

/**
 * Writes build/screenshots/<stateName>.<layout>.<theme>.png at both phone widths, and checks the
 * state with axe. A main state is also captured in landscape, on a tablet and with large text.
 */
export function captureState(
  stateName: string,
  reachState: (page: Page) => Promise<unknown>,
  { isMain = false, ignoredRuleIds = [] as string[] } = {},
) {
  for (const layoutName of isMain ? (Object.keys(LAYOUTS) as LayoutName[]) : PHONE_LAYOUTS) {
    test(`${stateName} @${layoutName}`, async ({ page }) => {
      const { viewport, insets } = LAYOUTS[layoutName];
      await page.setViewportSize(viewport);
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      if (layoutName === 'large-text') {
        const fontSizes = { standard: DEFAULT_FONT_SIZE * LARGE_TEXT_SCALE };
        await session.send('Page.setFontSizes', { fontSizes });
      }
      await openApp(page);
      await reachState(page);
      await page.evaluate(() => document.fonts.ready);
      // Deferred content mounts in background renders, which end before the page is idle.
      // The timeout is needed because Chromium does not guarantee an idle period.
      await page.evaluate(
        timeout => new Promise(resolve => requestIdleCallback(resolve, { timeout })),
        IDLE_TIMEOUT_MS,
      );
      if (layoutName === 'large-text') {
        await enlargeText(page);
      }

      for (const colorScheme of COLOR_SCHEMES) {
        await applyColorScheme(page, colorScheme);
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${stateName}.${layoutName}.${colorScheme}.png`,
        });
      }
      // After the screenshots, because a toast can expire while axe runs.
      if (layoutName === '390') {
        for (const colorScheme of COLOR_SCHEMES) {
          await applyColorScheme(page, colorScheme);
          expect.soft(await findSeriousViolations(page, ignoredRuleIds)).toEqual([]);
        }
      }
    });
  }
}

import type { Page } from '@playwright/test';

type Point = { x: number; y: number };

const STEP_COUNT = 12;
const FRAME_DURATION_MS = 16;

/** Moves one finger per path from start to end, as real touch events. Two paths make a pinch. */
export async function dragFingers(
  page: Page,
  paths: { start: Point; end: Point }[],
  { onTouchStart = async () => {} } = {},
) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (progress: number) =>
    paths.map(({ start, end }, id) => ({
      id,
      x: start.x + (end.x - start.x) * progress,
      y: start.y + (end.y - start.y) * progress,
    }));

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  await onTouchStart();
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / STEP_COUNT),
    });
    await page.waitForTimeout(FRAME_DURATION_MS);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

import { expect, type Locator, type Page } from '@playwright/test';

/** Keeps the page's latest touch or click where `tapOn` can read it. */
export const noteTouches = (page: Page) =>
  page.addInitScript(() => addEventListener('pointerdown', (event) => (globalThis.lastTouch = event), true));

export async function centreOf(target: Locator) {
  let centre: { x: number; y: number };
  // A list that goes to a row is drawn anew, and may take the target away for a moment.
  await expect(async () => {
    await target.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await target.boundingBox();
    centre = { x: x + width / 2, y: y + height / 2 };
  }).toPass({ timeout: 20_000 });
  return centre;
}

/** Waits, as a person who reads the screen does, until a tap at this place would not be half of a double tap. */
export const pauseBeforeTap = (page: Page, place: { x: number; y: number }) =>
  page.evaluate(
    async ({ x, y, withinMs, withinPx }) => {
      const last = globalThis.lastTouch;
      if (!last || Math.hypot(last.pageX - x, last.pageY - y) > withinPx) return;
      await new Promise((done) => setTimeout(done, last.timeStamp + withinMs - performance.now()));
    },
    { ...place, withinMs: 570, withinPx: 32 },
  );

/** One deliberate tap. */
export async function tapOn(target: Locator) {
  await pauseBeforeTap(target.page(), await centreOf(target));
  await target.click();
}

/**
 * Two taps at the middle of `target`, whatever lies there by the second. They carry their own times, as a screen's do,
 * so they are `gapMs` apart however long `between` takes.
 */
export async function doubleTapOn(
  target: Locator,
  gapMs = 200,
  pointer: 'touch' | 'mouse' = 'touch',
  between = () => target.page().waitForTimeout(gapMs),
) {
  const page = target.page();
  const place = await centreOf(target);
  await pauseBeforeTap(page, place);
  const cdp = await page.context().newCDPSession(page);
  async function tapAt(timeMs: number) {
    const timestamp = timeMs / 1000;
    if (pointer === 'touch') {
      await cdp.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [place], timestamp });
      await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
    } else {
      for (const type of ['mousePressed', 'mouseReleased'] as const)
        await cdp.send('Input.dispatchMouseEvent', { type, ...place, button: 'left', clickCount: 1, timestamp });
    }
  }

  const startMs = Date.now();
  await tapAt(startMs);
  await between();
  await tapAt(startMs + gapMs);
  await page.waitForTimeout(gapMs);
  await cdp.detach();
}

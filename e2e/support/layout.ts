import { expect } from '@playwright/test';
import type { Phone } from './phone';

/** What the system's bars leave of three phones, upright and held sideways. */
const SCREENS = [
  [320, 496],
  [360, 568],
  [390, 763],
  [568, 296],
  [592, 336],
  [750, 369],
].map(([width, height]) => ({ width, height }));

/** Runs in the page: the controls of the top sheet, or else of the screen, that overlap or cannot be reached. */
function layoutFaults(): string[] {
  const CONTROLS =
    'input, textarea, [role=button], [role=tab], [role=link], [role=switch], [role=radio], [role=checkbox], [role=slider]';
  const top = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const common = (a, b) => ({
    left: Math.max(a.left, b.left),
    right: Math.min(a.right, b.right),
    top: Math.max(a.top, b.top),
    bottom: Math.min(a.bottom, b.bottom),
  });
  const isRoom = ({ left, right, top, bottom }) => right - left > 1 && bottom - top > 1;

  const faults: string[] = [];
  const shown = [...top.querySelectorAll(CONTROLS)].flatMap((control) => {
    const name = control.getAttribute('aria-label') ?? control.textContent;
    // A shape's handles move with the map, under its buttons.
    if (!control.checkVisibility() || control.closest('[aria-hidden=true]') || /^Vertex|^Midpoint/.test(name))
      return [];
    const whole = control.getBoundingClientRect();
    let box = common(whole, { left: 0, top: 0, right: innerWidth, bottom: innerHeight });
    let scrolls = false;
    for (let outer = control.parentElement; outer && outer !== document.body; outer = outer.parentElement) {
      const { overflow, position } = getComputedStyle(outer);
      if (overflow !== 'visible') box = common(box, outer.getBoundingClientRect());
      scrolls ||= /auto|scroll/.test(overflow) && outer.clientHeight >= 24;
      if (position === 'fixed') break;
    }
    const isCut = box.right - box.left < whole.width - 1 || box.bottom - box.top < whole.height - 1;
    if (isCut && !scrolls) faults.push(`${name} is cut off`);
    // A field keeps its padding free for a button of its own, such as the password's eye.
    if (control.matches('input')) box.right -= parseFloat(getComputedStyle(control).paddingRight);
    return { control, name, box };
  });
  shown.forEach((a, index) => {
    for (const b of shown.slice(index + 1)) {
      if (!a.control.contains(b.control) && isRoom(common(a.box, b.box))) faults.push(`${a.name} overlaps ${b.name}`);
    }
  });
  return faults;
}

/** Fails the test, without ending it, unless the controls are apart and within reach on every screen size. */
export async function expectControlsApart({ page }: Phone, state: string) {
  const usual = page.viewportSize();
  for (const screen of SCREENS) {
    await page.setViewportSize(screen);
    // Views are measured and then laid out again, which takes a few frames.
    await page.evaluate(async () => {
      for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
    });
    const message = `${state} at ${screen.width} x ${screen.height}`;
    await expect
      .configure({ soft: true })
      .poll(() => page.evaluate(layoutFaults), { message, timeout: 1500 })
      .toEqual([]);
  }
  await page.setViewportSize(usual);
}

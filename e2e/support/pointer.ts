import type { Phone } from './phone';

export interface Pixel {
  x: number;
  y: number;
}

export const beside = ({ x, y }: Pixel, dx: number, dy: number): Pixel => ({ x: x + dx, y: y + dy });

/** A finger or a mouse, through the browser's own input. */
export async function pointerOf({ context, page }: Phone, kind: 'touch' | 'mouse') {
  const cdp = await context.newCDPSession(page);
  const touch = (type, ...touchPoints: Pixel[]) => cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  const { mouse } = page;
  const { down, move, up } =
    kind === 'touch'
      ? {
          down: (at: Pixel) => touch('touchStart', at),
          move: (at: Pixel) => touch('touchMove', at),
          up: () => touch('touchEnd'),
        }
      : {
          down: ({ x, y }: Pixel) => mouse.move(x, y).then(() => mouse.down()),
          move: ({ x, y }: Pixel) => mouse.move(x, y),
          up: () => mouse.up(),
        };

  /** Presses at `from` and moves by `stepPx` a frame, staying down. */
  async function drag(from: Pixel, dx: number, dy: number, stepPx = 10) {
    await down(from);
    const steps = Math.ceil(Math.hypot(dx, dy) / stepPx);
    for (let step = 1; step <= steps; step++) await move(beside(from, (dx * step) / steps, (dy * step) / steps));
  }

  return {
    drag,
    move,
    up,
    cancel: () => touch('touchCancel'),
    async tap(at: Pixel) {
      await down(at);
      await up();
    },
    /** Lifts while it still moves, after `totalMs`. Its events carry their times, so a busy machine does not slow it. */
    async flick(from: Pixel, dx: number, dy: number, totalMs = 80) {
      const frames = 5;
      const startMs = Date.now() - totalMs;
      async function send(frame: number, touchType, mouseType) {
        const at = beside(from, (dx * frame) / frames, (dy * frame) / frames);
        const timestamp = (startMs + (totalMs * frame) / frames) / 1000;
        const touchPoints = touchType === 'touchEnd' ? [] : [at];
        if (kind === 'touch') await cdp.send('Input.dispatchTouchEvent', { type: touchType, touchPoints, timestamp });
        else
          await cdp.send('Input.dispatchMouseEvent', {
            type: mouseType,
            ...at,
            button: 'left',
            clickCount: 1,
            timestamp,
          });
      }
      await send(0, 'touchStart', 'mousePressed');
      for (let frame = 1; frame <= frames; frame++) await send(frame, 'touchMove', 'mouseMoved');
      await send(frames, 'touchEnd', 'mouseReleased');
    },
    /** Rests before it lifts, so that the map does not glide on. */
    async pan(from: Pixel, dx: number, dy: number) {
      await drag(from, dx, dy, 20);
      await page.waitForTimeout(150);
      await up();
    },
  };
}

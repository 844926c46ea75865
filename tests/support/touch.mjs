// Real touches in Chromium, for the browser tests and the benchmark.

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};

export async function middleOf(locator) {
  await locator.waitFor();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function fingerOn(page) {
  const cdp = await page.context().newCDPSession(page);
  const send = (type, point, at) =>
    cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: point ? [point] : [],
      timestamp: at && at / 1000,
    });

  return {
    cdp,
    down: (point) => send('touchStart', point),
    move: (point) => send('touchMove', point),
    up: () => send('touchEnd'),

    /** A tap with a finger on each point. */
    async together(points) {
      const touchPoints = points.map((point, id) => ({ ...point, id }));
      await cdp.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
      await send('touchEnd');
    },

    /** Each tap carries its own time, so that a busy machine can't stretch a double-tap into two. */
    async taps(points, gapMs = 100) {
      const start = Date.now();
      for (const [index, point] of points.entries()) {
        const at = start + index * gapMs;
        await page.waitForTimeout(Math.max(0, at - Date.now()));
        await send('touchStart', point, at);
        await send('touchEnd', null, at + 1);
      }
    },

    /** A drag of `stepMs` a step. Short steps make a fling. */
    async slide({ x, y }, dx, dy, { steps = 8, stepMs = 30 } = {}) {
      const start = Date.now();
      await send('touchStart', { x, y }, start);
      for (let step = 1; step <= steps; step += 1) {
        const at = start + step * stepMs;
        await page.waitForTimeout(Math.max(0, at - Date.now()));
        await send('touchMove', { x: x + (dx * step) / steps, y: y + (dy * step) / steps }, at);
      }
      await send('touchEnd', null, start + steps * stepMs + 1);
    },
  };
}

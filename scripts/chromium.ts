import { chromium, type Browser, type CDPSession } from 'playwright-core';

import { findChromium, NO_CHROMIUM, OFFLINE_FLAGS } from '@/cli/find-chromium';

export function launchChromium(): Promise<Browser> {
  const executablePath = findChromium();
  if (!executablePath) throw new Error(NO_CHROMIUM);
  return chromium.launch({ executablePath, args: OFFLINE_FLAGS });
}

export type Point = [x: number, y: number];

/** Moves fingers from the first list of points to the second, as real touch events. */
export async function dragFingers(session: CDPSession, from: Point[], to: Point[], steps: number): Promise<void> {
  const at = (share: number) =>
    from.map(([x, y], id) => ({ id, x: x + (to[id][0] - x) * share, y: y + (to[id][1] - y) * share }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let step = 1; step <= steps; step++) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step / steps) });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

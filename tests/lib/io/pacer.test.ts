import { CancelledError, Pacer } from '@/lib/io/pacer';

const ITEMS = Array.from({ length: 200 }, (_, i) => i);

test('timers run between slices, and every item is visited in order', async () => {
  const visited = [];
  let visitedAtTimer;
  setTimeout(() => (visitedAtTimer = visited.length), 0);
  await new Pacer({ sliceMs: 0 }).each(ITEMS, (item) => visited.push(item));
  expect(visited).toEqual(ITEMS);
  expect(visitedAtTimer).toBeLessThan(ITEMS.length);
});

test('progress fills its stage and never falls', async () => {
  const reported = [];
  const pacer = new Pacer({ sliceMs: 0, onProgress: (fraction) => reported.push(fraction) });
  pacer.stage(0.5, 0.75);
  for (const fraction of [0.5, 0.25, 3]) await pacer.step(fraction);
  expect(reported).toEqual([0.625, 0.625, 0.75]);
});

test('cancel stops the work at the next pause', async () => {
  const controller = new AbortController();
  let visited = 0;
  const pacer = new Pacer({ sliceMs: 0, signal: controller.signal, onProgress: () => controller.abort() });
  await expect(pacer.each(ITEMS, () => visited++)).rejects.toBeInstanceOf(CancelledError);
  expect(visited).toBeLessThan(ITEMS.length);
});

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

test('the stages of a part stay inside its share, at any depth', async () => {
  const reported = [];
  const pacer = new Pacer({ sliceMs: 0, onProgress: (fraction) => reported.push(fraction) });
  const [first, second] = [pacer.part(0, 0.5), pacer.part(0.5, 1)];
  first.stage(0.5, 1);
  await first.step(0.5);
  await first.step(1);
  await second.part(0, 0.5).step(0.5);
  await pacer.step(1);
  expect(reported).toEqual([0.375, 0.5, 0.625, 1]);
});

test('a part is cancelled with the whole', async () => {
  await expect(new Pacer({ signal: { aborted: true } }).part(0, 1).step()).rejects.toBeInstanceOf(CancelledError);
});

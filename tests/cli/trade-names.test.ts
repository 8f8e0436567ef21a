import { tradeChoicesOf } from '@/cli/trade-names';
import { activity, project } from '@/tests/builders/model';

test.each([
  ['doors', 'doors'],
  ['Glazing', 'doors'],
  ['doors & glazing', 'doors'],
  ['fire protection', 'fire'],
  ['fire-protection', 'fire'],
  ['sprinklers', 'fire'],
  ['elevators', 'lifts'],
  ['mechanical', 'hvac'],
  ['earthworks', 'earthwork'],
  ['dry wall', 'drywall'],
  ['Other work', 'other'],
])('--trade "%s" is %s', async (name, trade) => {
  const job = await project({ activities: [activity('A')] });
  expect(tradeChoicesOf(job, { trade: [name] }, 'de').choices).toEqual([{ kind: 'trade', trade }]);
});

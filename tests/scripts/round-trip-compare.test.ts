import { Comparison } from '@/scripts/round-trip/compare';
import { activity, link, project } from '@/tests/builders/model';

const FIRST = { id: '1', name: 'Сваи', wbs: [], start: '2026-03-02T08:00', finish: null, percentComplete: 33.4 };
const SECOND = { id: '2', name: 'Work B', wbs: [], start: null, finish: null, percentComplete: 0 };
const LINK = link('1', '2', 'SS', 2);

async function compare(first, relations = [LINK], reading = {}) {
  const source = await project({
    activities: [activity('A', { name: 'Сваи', start: '2026-03-02 08:00', percentComplete: 33.4 }), activity('B')],
    relations: [link('A', 'B', 'SS', 2)],
  });
  const read = { name: 'Depot', activities: [SECOND, { ...FIRST, ...first }], relations };
  return new Comparison(source, read, { format: 'MPX', isPeer: false, losses: [], ...reading });
}

describe('the round-trip comparison', () => {
  it('passes the same schedule under new ids', async () => {
    expect(await compare({})).toMatchObject({ differences: [], allowed: [] });
  });

  it.each(
    [
      [{ name: '????' }],
      [{ name: undefined }],
      [{ wbs: ['Shell'] }],
      [{ start: '2026-03-02T08:01' }],
      [{ finish: '2026-03-02' }],
      [{ percentComplete: 34 }],
      [{}, []],
      [{}, [LINK, LINK]],
      [{}, [{ ...LINK, lagDays: 1 }]],
      [{}, [{ ...LINK, type: 'FS' }]],
      [{ percentComplete: 33 }, [LINK], { format: 'XER' }],
      [{ name: undefined }, [LINK], { isPeer: true, format: 'MSPDI' }],
    ].map((change) => [change]),
  )('fails %j', async (change) => {
    expect((await compare(...change)).differences).not.toEqual([]);
  });

  it.each([
    ['wholePercent', { percentComplete: 33 }, {}],
    ['peerText', { name: undefined }, { isPeer: true }],
    ['codePage', { name: '????' }, { losses: [{ kind: 'characters', count: 4 }] }],
  ])('counts the allowance %s', async (allowance, first, reading) => {
    expect(await compare(first, [LINK], reading)).toMatchObject({ differences: [], allowed: [allowance] });
  });
});

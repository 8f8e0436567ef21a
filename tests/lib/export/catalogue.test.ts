import { EXPORTS } from '@/lib/export/catalogue';
import { TooManyRowsError } from '@/lib/formats/writer';
import { CancelledError, Pacer } from '@/lib/io/pacer';
import { activity, project } from '@/tests/builders/model';
import { read } from '@/tests/builders/read';

import { manyScriptsJob, smallJob } from './jobs';
import { exportedBytes, prepared, resources } from './request';

const KINDS = Object.keys(EXPORTS);
const nameOf = async (kind, fields) => (await prepared(kind, await smallJob(), fields)).fileName;

describe('file names', () => {
  test('tell the job, the view, the trade and the date', async () => {
    const fields = { filter: resources('Concrete'), shiftWeeks: 1 };
    expect(await nameOf('LA_PDF', fields)).toBe('depot - Look-ahead - Concrete - 2026-03-09.pdf');
    expect(await nameOf('CSV')).toBe('depot - Activities - 2026-03-04.csv');
    expect(await nameOf('XER', fields)).toBe('depot - 2026-03-04.xer');
  });

  test.each([
    ['../../a\\b:[c]|d?%20#\n\u202e.xer', 'a b c d 20'],
    ['.xer', 'Riverside Depot'],
    ['برج النيل.mpp', 'برج النيل'],
    [`${'楼'.repeat(200)}.mpp`, '楼'.repeat(26)],
  ])('are safe for %j', async (fileName, stem) => {
    expect(await nameOf('MSPDI', { fileName })).toBe(`${stem} - 2026-03-04.xml`);
  });
});

describe('schedule formats', () => {
  test.each(['MSPDI', 'XER', 'MPX'])('%s holds the whole project, whatever the filter', async (kind) => {
    const schedule = await read(await exportedBytes(kind, await smallJob(), { filter: { query: 'Roofing' } }));
    expect([schedule.format, schedule.projects[0].activities.length]).toEqual([kind, 8]);
  });

  test('warn of losses, and point to Project XML', async () => {
    const { warnings } = await prepared('XER', await manyScriptsJob());
    expect(warnings).toContainEqual(expect.stringMatching(/^Characters that \S+ cannot hold: \d+$/));
    expect(warnings.at(-1)).toBe('Project XML keeps more of the schedule.');
  });

  test('pass on the refusal of too many rows', async () => {
    const job = await project({ activities: Array.from({ length: 10_000 }, (_, i) => activity(`A${i}`)) });
    await expect(prepared('MPX', job)).rejects.toThrow(TooManyRowsError);
  });
});

test('a long PDF says how many pages it will have, and a short one does not', async () => {
  const { warnings, render } = await prepared('LIST_PDF', await manyScriptsJob(600));
  expect(warnings).toEqual([`This PDF will have ${(await render()).html.match(/<svg/g).length} pages.`]);
  expect((await prepared('LIST_PDF', await smallJob())).warnings).toEqual([]);
});

test.each(KINDS)('%s can be cancelled once under way', async (kind) => {
  const signal = { aborted: false };
  const onProgress = (fraction) => (signal.aborted ||= fraction > 0);
  const started = prepared(kind, await manyScriptsJob(200), {}, new Pacer({ signal, onProgress, sliceMs: 0 }));
  await expect(started.then(({ render }) => render())).rejects.toThrow(CancelledError);
});

test.each(KINDS)('%s copes with an empty project', async (kind) => {
  const output = await (await prepared(kind, await project())).render();
  expect((output.chunks?.[0] ?? output.text ?? output.html ?? output.page.shapes).length).toBeGreaterThan(0);
});

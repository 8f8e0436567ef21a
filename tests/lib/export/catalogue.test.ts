import { EXPORTS } from '@/lib/export/catalogue';
import { refusalText } from '@/lib/export/refusal';
import { TooManyRowsError } from '@/lib/formats/writer';
import { CancelledError, Pacer } from '@/lib/io/pacer';
import { activity, project } from '@/tests/builders/model';
import { read } from '@/tests/builders/read';

import { manyScriptsJob, smallJob } from './jobs';
import { exportedBytes, prepared, resources, wordingFor } from './request';

const KINDS = Object.keys(EXPORTS);
const nameOf = async (kind, fields) => (await prepared(kind, await smallJob(), fields)).fileName;

describe('file names', () => {
  test('tell the job, the view, the trade and the date', async () => {
    const fields = { filter: resources('Concrete'), shiftWeeks: 1 };
    expect(await nameOf('LA_PDF', fields)).toBe('depot - Look-ahead - Concrete - 2026-03-09.pdf');
    expect(await nameOf('CSV')).toBe('depot - Activities - 2026-03-04.csv');
    expect(await nameOf('XER', fields)).toBe('depot - 2026-03-04.xer');
  });

  test('differ for each way of sharing one look-ahead', async () => {
    const pack = { sectionsBy: { kind: 'resource' } };
    const names = await Promise.all([nameOf('LA_PDF'), nameOf('LA_PDF', pack), nameOf('LA_IMAGE'), nameOf('LA_CARD')]);
    expect(new Set(names).size).toBe(4);
    expect(names[3]).toBe('depot - Look-ahead - 2026-03-02 - Card 1 of 1.png');
  });

  test("start with the job's name, once the user has given one", async () => {
    expect(await nameOf('CSV', { jobName: 'Lot 14', hasOwnName: true })).toBe('Lot 14 - Activities - 2026-03-04.csv');
  });

  test.each([
    ['../../a\\b:[c]|d?%20#\n\u202e.xer', 'a b c d 20'],
    ['.xer', 'Riverside Depot'],
    ['برج النيل.mpp', 'برج النيل'],
    [`${'楼'.repeat(200)}.mpp`, '楼'.repeat(24)],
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
    expect(warnings).toContainEqual(expect.stringMatching(/^Characters that /));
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

describe.each(['LA_PDF', 'GANTT_PDF', 'LIST_PDF'])('a %s past the limit', (kind) => {
  const refusalOf = (work) => work.then(() => null).catch((error) => refusalText(error, wordingFor('en')));

  test('is refused with advice, and one that just fits is made', async () => {
    const job = await manyScriptsJob(100);
    const { pageCount } = await (await prepared(kind, job)).render();
    const withPages = (pages) => refusalOf(prepared(kind, job, { printLimit: { pages, bytes: Infinity } }));
    expect(await withPages(pageCount)).toBeNull();
    expect(await withPages(pageCount - 1)).toMatch(
      `more than ${pageCount - 1} pages, which is too long to make. Filter`,
    );
  });

  test('is refused before its rows are laid out, when their number tells', async () => {
    const fractions = [];
    const pacer = new Pacer({ sliceMs: 0, onProgress: (fraction) => fractions.push(fraction) });
    const printLimit = { pages: 2, bytes: Infinity };
    expect(await refusalOf(prepared(kind, await manyScriptsJob(100), { printLimit }, pacer))).toMatch('2 pages');
    expect(Math.max(...fractions)).toBe(0);
  });
});

test.each(KINDS)('the progress of %s stays inside the share that it is given', async (kind) => {
  const fractions = [];
  const pacer = new Pacer({ sliceMs: 0, onProgress: (fraction) => fractions.push(fraction) });
  await (await prepared(kind, await manyScriptsJob(200), {}, pacer.part(0, 0.5))).render();
  expect(Math.max(...fractions)).toBeGreaterThan(0.1);
  expect(Math.max(...fractions)).toBeLessThanOrEqual(0.5);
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

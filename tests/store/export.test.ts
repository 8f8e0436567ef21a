import { runExport } from '@/store/export-job';
import reducer from '@/store/export-slice';

import { project } from '../builders/model';
import { disk } from '../fakes/disk';
import { printerMishaps } from '../fakes/outgoing';
import { phone } from '../fakes/phone';
import { manyScriptsJob, NAMES, smallJob, work } from '../lib/export/jobs';
import { requestFor, wordingFor } from '../lib/export/request';

beforeEach(() => phone.reset());
afterEach(() => jest.useRealTimers());

/** Gives the job as it ended, and each state that the sheet saw. */
async function run(kind, job, { signal = new AbortController().signal, ...fields } = {}) {
  const states = [];
  const dispatch = (action) => states.push({ ...reducer(states.at(-1), action), isWritten: disk.files.size > 0 });
  const sheet = { signal, wording: wordingFor('en'), awaitConsent: async () => {} };
  await runExport(kind, requestFor(await job, fields), sheet)(dispatch, () => ({}));
  return { ...states.at(-1), states };
}

const sharedPdfs = () => phone.sharedFiles.map(({ bytes }) => bytes.toString());
const rows = (count, name) => Array.from({ length: count }, (_, i) => work(`A${i}`, name, '2026-03-05', '2026-03-20'));

describe('a PDF', () => {
  test('is printed at the size of the page and of its own text, and renamed', async () => {
    await run('LA_PDF', smallJob());
    expect(phone.printed).toEqual([{ html: expect.any(String), width: 842, height: 595, textZoom: 100 }]);
    expect(phone.sharedFiles).toMatchObject([{ name: 'depot - Look-ahead - 2026-03-02.pdf' }]);
    expect(disk.files.size).toBe(1);
  });

  test('of too many pages never reaches the printer', async () => {
    const job = await run('LIST_PDF', project({ activities: rows(17_000, 'Pour') }));
    expect(job).toMatchObject({ status: 'FAILED', error: expect.stringMatching(/more than 500 pages.*Filter/) });
    expect(phone.printed).toEqual([]);
  });

  test('of too many bytes is refused, where Android would print it blank', async () => {
    const activities = rows(4500, `${NAMES[1].slice(0, 30)}${'\u064e'.repeat(2000)}`);
    const job = await run('LIST_PDF', project({ activities }));
    expect(job).toMatchObject({ status: 'FAILED', error: expect.stringMatching(/more than 1\d\d pages/) });
    expect(sharedPdfs()).toEqual([]);
  });

  test.each(['hang', 'fail'])('is printed again when the printer should %s', async (mishap) => {
    const job = await smallJob();
    jest.useFakeTimers();
    printerMishaps.push(mishap);
    const running = run('LA_PDF', job);
    await jest.runAllTimersAsync();
    expect(await running).toMatchObject({ status: 'DONE' });
    expect(sharedPdfs()).toEqual(['%PDF-1.4 1 pages']);
  });

  test('fails with its cause when the printer hangs twice, and leaves no file', async () => {
    const job = await smallJob();
    jest.useFakeTimers();
    printerMishaps.push('hang', 'hang');
    const running = run('LA_PDF', job);
    await jest.runAllTimersAsync();
    expect(await running).toMatchObject({ status: 'FAILED', cause: 'Error: The printer did not answer' });
    expect(disk.files.size).toBe(0);
  });

  test('is not printed again after Cancel', async () => {
    printerMishaps.push('fail');
    const signal = {
      get aborted() {
        return phone.printed.length > 0;
      },
    };
    await run('LA_PDF', smallJob(), { signal });
    expect([phone.printed.length, sharedPdfs()]).toEqual([1, []]);
  });

  test('leaves no file when it cannot be renamed', async () => {
    disk.inject('fail', /^moveFile/);
    expect(await run('LA_PDF', smallJob())).toMatchObject({ error: expect.stringMatching(/could not be written/) });
    expect(disk.files.size).toBe(0);
  });

  test("in the crew's language warns the user in their own", async () => {
    const { states } = await run('LIST_PDF', manyScriptsJob(600), { wording: wordingFor('ja') });
    expect(states.flatMap(({ warnings }) => warnings)).toEqual([expect.stringMatching(/^This PDF will have/)]);
  });
});

test('a short text is shared as a message, and a long one as a file', async () => {
  await run('LA_TEXT', smallJob());
  expect([phone.sharedTexts.length, phone.sharedFiles.length]).toEqual([1, 0]);
  await run('LA_TEXT', project({ activities: rows(1500, NAMES[0]) }));
  expect(phone.sharedTexts).toHaveLength(1);
  expect(phone.sharedFiles).toMatchObject([{ name: 'depot - Look-ahead - 2026-03-02.txt', mimeType: 'text/plain' }]);
  expect(phone.sharedFiles[0].bytes.toString().split('\n')).toHaveLength(1 + 3 * 1500);
});

test('the bar is not full before the file is written', async () => {
  const job = await manyScriptsJob(300);
  // Each look at the clock ends a slice, so every step reports.
  let now = Date.now();
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 30));
  const { states } = await run('XLSX', job).finally(() => clock.mockRestore());
  const before = states.filter(({ isWritten }) => !isWritten).map(({ progress }) => progress ?? 0);
  expect(Math.max(...before)).toBeGreaterThan(0.3);
  expect(Math.max(...before)).toBeLessThan(0.9);
  expect(states.at(-1).progress).toBe(1);
});

test('a programming error keeps its cause, and is not blamed on the storage', async () => {
  const job = await run('CSV', { ...(await smallJob()), relations: null });
  expect(job).toMatchObject({
    error: expect.stringMatching(/fault in the app/),
    cause: expect.stringMatching(/^TypeError/),
  });
});

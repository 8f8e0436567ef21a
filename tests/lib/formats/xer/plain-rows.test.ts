import * as fc from 'fast-check';

import { readSchedule } from '@/lib/formats/parse';
import { MAX_RECORD_BYTES, MEGABYTE } from '@/lib/io/limits';
import { NoteKeeper } from '@/lib/p6/notes';
import { DEPOT, readProject, task, xer } from '@/tests/builders/xer';
import { chunkedSource } from '@/tests/builders/xml';

const outcomeOf = (text, size) => readSchedule(chunkedSource(text, [size])).catch((error) => error.message);

test('rows taken in bulk read as they do line by line, whatever is odd about them', async () => {
  const ids = Array.from({ length: 30 }, (_, index) => index + 1);
  const clean = xer({
    ...DEPOT,
    OTHER: ids.map((id) => ({ id, text: 'x' })),
    TASK: ids.map((id) => task(id)),
    TASKPRED: ids.slice(1).map((id) => ({ task_id: id, pred_task_id: id - 1, pred_type: 'PR_FS', remark: 'x' })),
    TASKMEMO: ids.map((id) => ({ task_id: id, task_memo: `Note ${id}` })),
  });
  const oddities = fc.constantFrom(
    '\t',
    '\t\t',
    '"',
    '\t"a"',
    ' ',
    '\r',
    '\n',
    '\r\n',
    '\v',
    '%R\t',
    '\n%T\tTASK\n',
    '',
  );
  const edits = fc.array(fc.tuple(fc.integer({ min: 80, max: clean.length }), fc.nat(2), oddities), { maxLength: 8 });
  const property = fc.asyncProperty(edits, async (changes) => {
    const text = changes.reduce((all, [at, cut, odd]) => all.slice(0, at) + odd + all.slice(at + cut), clean);
    // No chunk of five bytes holds a whole row.
    expect(await outcomeOf(text, 1e6)).toEqual(await outcomeOf(text, 5));
  });
  await fc.assert(property, { seed: 18, numRuns: 150 });
});

test.each([
  ['one line', ''],
  ["P6's line ends", '\x7F\x7F'],
  ['real line ends', '\r\n'],
])('a picture past the size of a row, in %s, goes and the rest of its note stays', async (_, lineEnd) => {
  const data = `${'iVB+/w0K'.repeat(100)}${lineEnd}`.repeat(MAX_RECORD_BYTES / 700);
  const task_memo = `<p>Gate 2</p><img src=""data:image/png;base64,${data}=="" alt=x><p>Call first</p>`;
  const { activities } = await readProject({ TASK: [task(1)], TASKMEMO: [{ task_id: 1, task_memo }] });
  expect(activities[0].notes).toBe('Gate 2\nCall first');
});

test('notes count toward their limit by their text, not their tags', () => {
  const keeper = new NoteKeeper();
  const keepMany = (note) => Array.from({ length: 101 }, () => keeper.keep(note).length);
  expect(keepMany(`<font face="${'x'.repeat(MEGABYTE)}">a</font>`)).toEqual(Array(101).fill(1));
  expect(() => keepMany('x'.repeat(MEGABYTE))).toThrow('TOO_LARGE');
});

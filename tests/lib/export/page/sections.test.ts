import * as fc from 'fast-check';

import { handoutOf } from '@/lib/export/handout';
import { LANGUAGES } from '@/lib/wording/languages';
import { day, node, project } from '@/tests/builders/model';

import { updatedJob, work } from '../jobs';
import { exported, pagesOf, requestFor, textsOf, wordingFor } from '../request';

const SOURCES = [{ kind: 'trade' }, { kind: 'resource' }, { kind: 'group' }, { kind: 'code', type: 'Zone' }];

test('a pack starts with its contents, and each section starts a page and has its own numbers and counts, with Other work last', async () => {
  const fields = await updatedJob();
  const [contents, ...pages] = pagesOf(
    await exported('LA_PDF', fields.project, { ...fields, sectionsBy: { kind: 'resource' } }),
  );
  expect(contents).toMatch(/Concrete.*\|2\|Electrical.*\|3\|Framing.*\|4\|Other work.*\|5\|/);
  expect(pages[2]).toContain('F1|Frame walls|2 Mar');
  expect(pages.map((page) => page.split('|')[1])).toEqual(['Concrete', 'Electrical', 'Framing', 'Other work']);
  expect(pages.map((page) => page.match(/\b[A-Z]\d\b/g))).toEqual([['C1', 'C2'], ['E1'], ['F1'], ['X1']]);
  pages.forEach((page) => expect(page).toContain('Page 1 of 1'));
  expect(pages[1]).toContain('1 overdue activity is not listed');
  expect(pages[1]).toContain('After: Frame walls');
});

test('each activity that is sent is in at least one section, and nothing else is', async () => {
  const row = fc.record({
    name: fc.constantFrom('Pour concrete', 'MEP rough-in', 'Paint walls', 'Survey', 'Hang drywall'),
    offset: fc.integer({ min: -20, max: 30 }),
    resourceIds: fc.subarray(['a', 'b', 'c']),
    zones: fc.subarray(['North', 'South']),
  });
  const options = fc.record({
    sectionsBy: fc.constantFrom(...SOURCES),
    isOverdueOpen: fc.boolean(),
    hasWriteIn: fc.boolean(),
  });
  const check = async (rows, fields) => {
    const job = await project({
      resources: ['a', 'b', 'c'].map((id) => ({ id, name: `Gang ${id}`, trade: id === 'c' ? null : 'Civil' })),
      activities: rows.map(({ name, offset, resourceIds, zones }, i) => {
        const start = (day('2026-03-02') + offset) * 1440 + 480;
        const codes = zones.map((value) => ({ type: 'Zone', value }));
        return work(`ID${i}X`, name, start, start + 2000, { resourceIds, codes });
      }),
    });
    const printed = pagesOf(await exported('LA_PDF', job, fields))
      .join()
      .match(/ID\d+X/g);
    const rowsSent = handoutOf(requestFor(job, fields)).work;
    expect(new Set(printed)).toEqual(new Set(rowsSent.map(({ code }) => code)));
  };
  await fc.assert(fc.asyncProperty(fc.array(row, { maxLength: 60, size: 'max' }), options, check), {
    seed: 15,
    numRuns: 60,
  });
});

test.each(LANGUAGES)('in %s, with everything on, names keep their room and headings their words', async (language) => {
  const wording = wordingFor(language, 'en-US');
  const fields = { wbsId: 'W', resourceIds: ['r'], isCritical: true };
  const name = 'Install edge protection to the north side';
  const job = await project({
    wbs: [node('W', 'Level 1')],
    resources: [{ id: 'r', name: 'Thermal Protection Subcontractor', trade: null }],
    activities: [work('CONS-B12-L02-STR-100200', name, '2025-09-15', '2026-03-03', fields)],
  });
  for (const hasWriteIn of [false, true]) {
    const { page } = await exported('LA_IMAGE', job, { wording, hasWriteIn });
    const lines = textsOf(page).map((text) => text.replace(/\p{Cf}/gu, ''));
    expect(lines.filter((line) => line.length > 2 && name.includes(line)).length).toBeLessThanOrEqual(2);
    const letters = lines.join('').replaceAll(' ', '');
    expect(letters).toContain('CONS-B12-L02-STR-100200');
    expect(letters).toContain('ThermalProtectionSubcontractor');

    const keys = hasWriteIn
      ? ['page.dates', ...['crew', 'start', 'finish', 'obstacle'].map((key) => `page.writeIn.${key}`)]
      : ['field.start', 'field.finish'];
    const words = ['page.activity', ...keys].flatMap((key) => wording.capitals(wording.t(key)).split(' '));
    expect(words.filter((word) => !lines.some((line) => line.split(' ').includes(word)))).toEqual([]);
  }
});

import * as fc from 'fast-check';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import JSZip from 'jszip';

import { compareProjects } from '@/lib/changes/comparison';
import { svgOf } from '@/lib/export/page/svg';
import { Pacer } from '@/lib/io/pacer';
import { link, node, project } from '@/tests/builders/model';
import { openInLibreOffice } from '@/tests/support/spreadsheet';

import { monthOldJob, work } from './jobs';
import { exported, exportedBytes, pagesOf, prepared, resources, textsOf } from './request';

async function wordsOf(kind, job) {
  const output = await exported(kind, job);
  if (output.type === 'text') return output.text;
  if (output.type === 'print') return pagesOf(output).join().replaceAll('|', ' ');
  if (output.type === 'image') return textsOf(output.page).join(' ');
  const bytes = Buffer.concat(output.chunks);
  if (kind.endsWith('XLSX')) return (await JSZip.loadAsync(bytes)).file('xl/sharedStrings.xml').async('string');
  return bytes.toString().replaceAll('\r\n ', '').replaceAll('\\,', ',');
}

test.each(['LA_PDF', 'LA_CARD', 'LA_IMAGE', 'LA_XLSX', 'LA_TEXT', 'LA_ICS', 'GANTT_PDF', 'LIST_PDF', 'XLSX', 'CSV'])(
  '%s tells of a pause, and tags level of effort',
  async (kind) => {
    const activities = [
      work('A', 'Dig', '2026-03-02', '2026-03-20', { pauses: [{ from: '2026-03-09T08:00', to: '2026-03-16T08:00' }] }),
      work('B', 'Supervise', '2026-03-02', '2026-03-20', { kind: 'levelOfEffort' }),
    ];
    const words = await wordsOf(kind, await project({ activities }));
    expect(words).toContain('Paused from 9 Mar, resumes 16 Mar');
    expect(words).toContain('Level of effort');
  },
);

test.each(['LA_PDF', 'LA_CARD', 'LA_IMAGE', 'LA_XLSX', 'LA_TEXT', 'LA_ICS', 'GANTT_PDF', 'LIST_PDF'])(
  '%s of a master schedule names the files that hold the rest of the work',
  async (kind) => {
    const job = await project({ activities: [work('A', 'Dig', '2026-03-02', '2026-03-20')] });
    expect(await wordsOf(kind, job)).not.toContain('other files');
    const words = await wordsOf(kind, { ...job, subprojectFiles: ['east.mpp', 'west.mpp'] });
    expect(words).toMatch(/Part of the work is in other files.*east\.mpp, west\.mpp/);
  },
);

test.each(['LA_PDF', 'LA_CARD', 'LA_IMAGE', 'LA_XLSX', 'LA_TEXT', 'LA_ICS'])(
  '%s holds carried-over work',
  async (kind) => {
    const words = await wordsOf(kind, await monthOldJob());
    expect(words).toContain('Pour slab');
    expect(words).toMatch(kind === 'LA_ICS' ? /Was due 20 Feb/ : /carried over/i);
  },
);

describe('text from a schedule stays text', () => {
  const PIECES = ['<b>', '</text>', '</t>', ']]>', '<!--', '&amp;', '&', '"', "'", '=1+1', '+A1', '@x', '-2', ';', ','];
  const MORE = ['\n', '\r', '\t', '\0', '\u202e', '\ud800', '%{name}', '$&', '_x0041_', '../', '\\', 'صب', '楼', ' '];
  const odd = fc.array(fc.constantFrom(...PIECES, ...MORE), { minLength: 1, maxLength: 6 }).map((all) => all.join(''));
  const texts = fc.array(odd, { minLength: 8, maxLength: 8 });

  /** An update in which each text that an export can print is odd: a renamed row, its hand-off and a removed row. */
  async function jobOf([job, place, who, code, name, formerName, before, removed]) {
    const fields = { wbsId: 'W', resourceIds: ['r'] };
    const both = { name: job, wbs: [node('W', place)], resources: [{ id: 'r', name: who, trade: null }] };
    const first = () => work('P', before, '2026-03-02', '2026-03-03', { wbsId: 'W' });
    const rowNamed = (text) => work('A', text, '2026-03-05', '2026-03-06', { ...fields, code });
    const gone = work('R', removed, '2026-03-09', '2026-03-10', fields);
    const earlier = await project({ ...both, activities: [first(), rowNamed(formerName), gone] });
    const later = await project({ ...both, activities: [first(), rowNamed(name)], relations: [link('P', 'A')] });
    const comparison = await compareProjects(earlier, later, new Pacer());
    return [later, { comparison, fileName: job, filter: resources(who) }];
  }

  const holds = (check) =>
    fc.assert(
      fc.asyncProperty(texts, async (all) => check(...(await jobOf(all)))),
      { seed: 15, numRuns: 60 },
    );

  function elementsOf(xml) {
    expect(XMLValidator.validate(xml)).toBe(true);
    expect(xml).not.toMatch(/[\0-\x08]|<!--|<!\[CDATA/);
    const namesIn = (nodes) =>
      nodes.flatMap((one) =>
        Object.entries(one).flatMap(([name, inner]) => (name === '#text' ? [] : [name, ...namesIn(inner)])),
      );
    return new Set(namesIn(new XMLParser({ preserveOrder: true, ignoreDeclaration: true }).parse(xml)));
  }

  test('in the card and the pack', () =>
    holds(async (job, fields) => {
      const { html } = await exported('LA_PDF', job, { ...fields, sectionsBy: { kind: 'resource' }, hasWriteIn: true });
      const card = svgOf((await exported('LA_CARD', job, fields)).page);
      for (const svg of [card, ...html.match(/<svg[^]*?<\/svg>/g)]) {
        expect(elementsOf(svg)).toEqual(new Set(['svg', 'rect', 'path', 'text']));
      }
      expect(/<title>(.*)<\/title>/.exec(html)[1]).not.toMatch(/[<>]/);
    }));

  test('in the workbook', () =>
    holds(async (job, fields) => {
      const zip = await JSZip.loadAsync(await exportedBytes('LA_XLSX', job, fields));
      expect(elementsOf(await zip.file('xl/sharedStrings.xml').async('string'))).toEqual(new Set(['sst', 'si', 't']));
      expect(elementsOf(await zip.file('xl/worksheets/sheet1.xml').async('string'))).not.toContain('f');
    }));

  test('in the workbook, as LibreOffice reads it', async () => {
    const formulas = ['=1+1', '=2+2', '+3+3', '-4+4', '@SUM(5)', '=6+6', '=7+7', '=8+8'];
    const cells = openInLibreOffice(await exportedBytes('LA_XLSX', ...(await jobOf(formulas))), 'xlsx').flat();
    expect(cells.filter((cell) => cell?.formula)).toEqual([]);
    expect(cells.map((cell) => cell?.value)).toEqual(expect.arrayContaining(['=2+2', '+3+3', '-4+4', '@SUM(5)']));
  });

  test('in the text, with one line for each activity, and in file names', () =>
    holds(async (job, fields) => {
      const { fileName, render } = await prepared('LA_TEXT', job, fields);
      const { text, lines } = await render();
      expect(text.split(/[\n\r]/)).toHaveLength(1 + lines.length);
      expect(text).not.toMatch(/[\0\u202e]/);
      expect(fileName).toMatch(/^[\p{L}\p{N}_(+,][\p{L}\p{N} _,()+.-]*\.txt$/u);
    }));

  test('in CSV, wherever Excel may split it', () =>
    holds(async (job, fields) => {
      const csv = (await exportedBytes('CSV', job, fields)).toString();
      expect(csv.split(/[;\t\r\n]/).filter((cell) => /^[\s"]*[=+\-@]/.test(cell))).toEqual([]);
    }));
});

import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { version } from '@/package.json';
import { activity, project } from '@/tests/builders/model';
import { manyScriptsJob, smallJob } from '@/tests/lib/export/jobs';
import { exportedBytes } from '@/tests/lib/export/request';

import { cli } from './run-cli';

const folder = fs.mkdtempSync(join(tmpdir(), 'cli-'));
const at = (name) => join(folder, name);
const DEPOT = at('depot.xml');
const OPTIONS = ['--today', '2026-03-04', '--language', 'en-GB'];
const TWO_PROJECTS = `<APIBusinessObjects>
<Project><ObjectId>1</ObjectId><Id>A</Id><Name>Depot</Name></Project>
<Project><ObjectId>2</ObjectId><Id>B</Id><Name>School</Name>
<Activity><ObjectId>3</ObjectId><Id>B10</Id><Name>Dig</Name>
<StartDate>2026-03-03T08:00:00</StartDate><FinishDate>2026-03-04T16:00:00</FinishDate></Activity>
</Project></APIBusinessObjects>`;

beforeAll(async () => {
  fs.writeFileSync(DEPOT, await exportedBytes('MSPDI', await smallJob()));
  fs.writeFileSync(at('scripts.xml'), await exportedBytes('MSPDI', await manyScriptsJob(1500)));
  fs.writeFileSync(at('two.xml'), TWO_PROJECTS);
  fs.writeFileSync(at('photo.xer'), Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16]));
});
afterAll(() => fs.rmSync(folder, { recursive: true }));

async function namesIn(...args) {
  const { out } = await cli('lookahead', DEPOT, ...OPTIONS, ...args);
  return [...new Set(out.match(/Strip forms|Pour slab \[Level \d|Inspection|Set out|Temporary power|Roofing/g))];
}

describe('lookahead', () => {
  test('prints the text share', async () => {
    const { code, out, err } = await cli('lookahead', DEPOT, ...OPTIONS, '--query', 'INSPECT');
    expect([code, err]).toEqual([0, expect.stringMatching(/^Riverside Depot · .*22 Mar 2026.*INSPECT.*\n$/)]);
    expect(out).toMatch(/^Week of 2 Mar 2026: \S+ Inspection 6 Mar\n$/);
  });

  test.each([
    ['--resource electrical', ['Pour slab [Level 3']],
    ['--resource Civil --resource Electrical --wbs Level_3', ['Pour slab [Level 3']],
    ['--wbs level_3_>_structure', ['Strip forms', 'Pour slab [Level 3']],
    ['--code Zone=North --milestones', ['Inspection']],
    ['--critical', ['Pour slab [Level 2']],
    ['--late', ['Strip forms', 'Temporary power']],
    ['--shift 13', ['Roofing', 'Strip forms']],
    ['--shift -3', ['Temporary power', 'Strip forms']],
  ])('%s', async (args, names) => {
    expect(await namesIn(...args.split(' ').map((arg) => arg.replaceAll('_', ' ')))).toEqual(names);
  });

  test('starts from a data date that is over 14 days old, unless told otherwise', async () => {
    expect(await namesIn('--today', '2026-06-01')).toContain('Inspection');
    expect((await namesIn('--today', '2026-06-01', '--start', 'today'))[0]).toBe('Roofing');
    expect((await namesIn('--today', '2026-03-16'))[0]).toBe('Pour slab [Level 3');
    expect(await namesIn('--today', '2026-03-16', '--start', 'data-date')).toContain('Inspection');
  });

  test('says where the nearest work is when there is none', async () => {
    const { code, out, err } = await cli('lookahead', DEPOT, ...OPTIONS, '--query', 'Roofing');
    expect([code, out]).toEqual([0, '']);
    expect(err).toMatch(/\n.*filter.*\nNext work: 1 Jun 2026 \(--shift 13\)\n/);
  });

  test('reads the chosen project', async () => {
    const { out } = await cli('lookahead', at('two.xml'), '--project', '2', ...OPTIONS);
    expect(out).toBe('Week of 2 Mar 2026: B10 Dig 3 Mar–4 Mar\n');
  });
});

describe('export', () => {
  const write = (kind, ...args) => cli('export', kind, DEPOT, '--out', at(kind), ...OPTIONS, ...args);

  test.each([
    ['la-pdf', '<!DOCTYPE html>'],
    ['la-image', '<svg xmlns'],
    ['la-card', '<svg xmlns'],
    ['la-xlsx', 'PK'],
    ['la-text', 'Riverside Depot · '],
    ['la-ics', 'BEGIN:VCALENDAR'],
    ['gantt-pdf', '<!DOCTYPE html>'],
    ['list-pdf', '<!DOCTYPE html>'],
    ['xlsx', 'PK'],
    ['csv', '\ufeffID,Name'],
    ['mspdi', '<?xml'],
    ['xer', 'ERMHDR'],
    ['mpx', 'MPX'],
  ])('writes %s', async (kind, opening) => {
    expect(await write(kind)).toMatchObject({ code: 0, out: '' });
    expect(fs.readFileSync(at(kind), 'utf8').slice(0, opening.length)).toBe(opening);
  });

  test('a file named .pdf is a real PDF, and without a browser nothing is written', async () => {
    expect((await cli('export', 'la-pdf', DEPOT, '--out', at('pages.PDF'), ...OPTIONS)).code).toBe(0);
    expect(execFileSync('pdfinfo', [at('pages.PDF')]).toString()).toMatch(
      /Pages: +1\n[^]*Page size: +84[12].* x 59[45]/,
    );
    expect(execFileSync('pdftotext', [at('pages.PDF'), '-']).toString()).toContain('Inspection');

    const withoutBrowser = jest.replaceProperty(process, 'env', { CHROMIUM_PATH: at('missing') });
    const refused = await cli('export', 'la-pdf', DEPOT, '--out', at('none.pdf')).finally(() =>
      withoutBrowser.restore(),
    );
    expect([refused.code, refused.err, fs.existsSync(at('none.pdf'))]).toEqual([
      1,
      expect.stringMatching(/Chrome/),
      false,
    ]);
  });

  test('picks Letter for the United States', async () => {
    await write('la-pdf', '--language', 'en-US');
    expect(fs.readFileSync(at('la-pdf'), 'utf8')).toContain('size: 792pt 612pt');
  });

  test('warns of losses, and writes', async () => {
    const { code, err } = await cli('export', 'xer', at('scripts.xml'), '--out', at('lossy.xer'));
    expect([code, fs.existsSync(at('lossy.xer'))]).toEqual([0, true]);
    expect(err).toMatch(/constraints[^]*cannot hold[^]*Project XML/);
  });

  test('never writes to the source, under any of its names', async () => {
    const before = fs.readFileSync(DEPOT);
    fs.symlinkSync(DEPOT, at('soft'));
    fs.linkSync(DEPOT, at('hard'));
    for (const out of [DEPOT, at('soft'), at('hard')]) {
      expect(await cli('export', 'csv', DEPOT, '--out', out)).toMatchObject({
        code: 1,
        err: expect.stringMatching(/source/),
      });
    }
    expect(fs.readFileSync(DEPOT)).toEqual(before);
  });

  test('leaves an older file and no other when it fails', async () => {
    const activities = Array.from({ length: 10_000 }, (_, i) => activity(`A${i}`));
    fs.writeFileSync(at('many.xer'), await exportedBytes('XER', await project({ activities })));
    fs.writeFileSync(at('old.mpx'), 'old');
    const before = fs.readdirSync(folder);
    const refused = await cli('export', 'mpx', at('many.xer'), '--out', at('old.mpx'));
    expect(refused).toMatchObject({ code: 1, err: expect.stringContaining('MPX holds at most 9,999 rows. Export') });
    // The draft can be written, but not be given this name.
    const unwritable = await cli('export', 'csv', DEPOT, '--out', at('n'.repeat(300)));
    expect(unwritable).toMatchObject({ code: 1, err: expect.stringMatching(/^Cannot write .*name too long/) });
    expect([fs.readdirSync(folder), fs.readFileSync(at('old.mpx'), 'utf8')]).toEqual([before, 'old']);
  });
});

test('dump gives a refused file its line, and goes on past a missing one', async () => {
  const { code, out, err } = await cli('dump', at('missing'), at('photo.xer'), DEPOT);
  const lines = out.trim().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toMatchObject([{ error: 'UNREADABLE' }, { format: 'MSPDI' }]);
  expect([code, err]).toEqual([1, `Cannot read ${at('missing')}: no such file or directory.\n`]);
  expect((await cli('dump', at('photo.xer'))).code).toBe(0);
});

test.each([
  ['lookahead @photo.xer', 1, /^This file can't be read as a supported schedule\.\n\S/],
  ['lookahead @.', 1, /not a regular file/],
  ['lookahead @two.xml', 1, /--project N:\n {2}1 {2}Depot \(0 activities\)\n {2}2 {2}School \(1 activity\)/],
  ['lookahead @two.xml --project 3', 1, /no project 3/],
  ['lookahead @two.xml --project 2 --start data-date', 1, /no data date/],
  ['lookahead @two.xml --project 2 --resource Crew', 1, /has none/],
  ['lookahead @depot.xml --resource Electric', 1, /nearest names are:\n {2}Electrical\n/],
  ['lookahead @depot.xml --code North', 1, /are:\n {2}Zone=North\n/],
  ['lookahead @depot.xml --wbs Structur', 1, /are:\n {2}Structure\n/],
  ['lookahead @depot.xml --project 0', 2, /--project takes/],
  ['lookahead @depot.xml --today 2026-02-30', 2, /--today takes/],
  ['lookahead @depot.xml --start now', 2, /--start takes/],
  ['lookahead @depot.xml --shift 1.5', 2, /--shift takes/],
  ['lookahead @depot.xml --language xx', 2, /--language "xx"/],
  ['lookahead @depot.xml --encoding ebcdic', 2, /--encoding "ebcdic"/],
  ['lookahead @depot.xml --crew', 2, /Unknown option '--crew'/],
  ['lookahead @depot.xml --trade juggling', 1, /Use one of: .*electrical/],
  ['lookahead @depot.xml --changed', 2, /needs --since/],
  ['lookahead @depot.xml --since @missing', 1, /^Cannot read .*missing/],
  ['lookahead @depot.xml --write-in', 2, /for la-pdf only/],
  ['export csv @depot.xml --out @x --json', 2, /for lookahead only/],
  ['export csv @depot.xml --out @x.pdf', 2, /not a PDF/],
  ['export csv @depot.xml --since @two.xml --out @two.xml', 1, /source/],
  ['export la-pdf @depot.xml --out @x --by colour', 2, /--by takes/],
  ['lookahead @depot.xml --out x', 2, /no --out/],
  ['lookahead', 2, /one FILE/],
  ['export mpp @depot.xml --out @x', 2, /Unknown kind "mpp"/],
  ['export csv @depot.xml', 2, /needs --out/],
  ['export csv @depot.xml --out @no/such/x', 1, /^Cannot write/],
  ['dump @depot.xml --late', 2, /no --late/],
  ['open', 2, /Unknown command/],
])('refuses %s', async (args, code, message) => {
  const result = await cli(...args.split(' ').map((arg) => (arg[0] === '@' ? at(arg.slice(1)) : arg)));
  expect(result).toEqual({ code, out: '', err: expect.stringMatching(message) });
});

describe('as a bundled program', () => {
  const program = at('schedule-viewer.cjs');
  const printed = (args, env) =>
    execFileSync(process.execPath, [program, ...args], { env, encoding: 'utf8', stdio: 'pipe' });

  beforeAll(() => {
    buildSync({ entryPoints: ['cli/main.ts'], bundle: true, platform: 'node', outfile: program });
  });

  test('has --help and --version', () => {
    expect(printed(['--help'])).toContain('schedule-viewer export KIND FILE --out PATH');
    expect(printed(['--version'])).toBe(`${version}\n`);
  });

  test('gives the same look-ahead at UTC−8 and UTC+14', () => {
    // The signs of these zone names are the reverse of the offsets.
    const [west, east] = ['Etc/GMT+8', 'Etc/GMT-14'].map((TZ) => {
      printed(['export', 'la-pdf', DEPOT, '--out', at('zone.html'), ...OPTIONS], { TZ });
      return [printed(['lookahead', DEPOT, ...OPTIONS], { TZ }), fs.readFileSync(at('zone.html'), 'utf8')];
    });
    expect(west[0]).toContain('Inspection 6 Mar');
    expect(east).toEqual(west);
  });

  test('stops quietly when its reader closes the pipe', async () => {
    const child = spawn(process.execPath, [program, 'dump', at('scripts.xml'), at('scripts.xml')]);
    let err = '';
    child.stderr.on('data', (text) => (err += text));
    child.stdout.once('data', () => child.stdout.destroy());
    expect([(await once(child, 'close'))[0], err]).toEqual([0, '']);
  });
});

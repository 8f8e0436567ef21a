import { CancelledError } from '@/lib/io/pacer';
import { madeFiles, outcomeOf } from '@/scripts/code-pages/made-files';
import { SITE_NAMES } from '@/scripts/code-pages/site-names';
import { read } from '@/tests/builders/read';
import { task, xer } from '@/tests/builders/xer';

/** Names are given as their bytes. Every real XER holds high bytes in its currencies. */
function fileWith(names, memo = '') {
  const CURRTYPE = [{ curr_symbol: '\xA3' }, { curr_symbol: '\xA5' }, { curr_symbol: '\x80' }];
  const TASK = [names].flat().map((name, i) => task(1000 + i, { task_name: name }));
  return Buffer.from(xer({ CURRTYPE, TASK, TASKMEMO: [{ task_id: 1000, task_memo: memo }] }), 'latin1');
}

/** A user who is asked takes the first reading. */
async function open(file, options = {}) {
  let readings = null;
  const askCodePage = async (offered) => (readings = offered)[0].encoding;
  const { projects, warnings } = await read(file, { askCodePage, ...options });
  const names = projects[0].activities.map(({ name }) => name);
  return { names, encoding: warnings.assumedEncoding, readings, warnings };
}

const utf8 = (text) => Buffer.from(text).toString('latin1');
const BETON = '\xC1\xE5\xF2\xEE\xED';
const BETON_IN_CAPITALS = '\xC1\xC5\xD2\xCE\xCD';

describe('without a question', () => {
  test.each([
    ['Temel kazısı ve dış cephe işleri', 'tr', 'Temel kaz\xFDs\xFD ve d\xFD\xFE cephe i\xFEleri'],
    ['Wykop ław i ściany żelbetowe', 'pl-PL', 'Wykop \xB3aw i \x9Cciany \xBFelbetowe'],
    ['Бетон', 'ru', BETON],
    // The library names the Baltic page, which reads this as the phone's does.
    ['Owner’s review', 'en', 'Owner\x92s review'],
    // The second byte is a backslash.
    ['表示', 'ja', '\x95\x5C\x8E\xA6'],
    // The last byte is a no-break space in Latin-1.
    ['Attività', 'ru', utf8('Attività')],
    ['Dig', 'en', 'Dig'],
  ])('%s reads right on a phone in %s', async (name, locale, bytes) => {
    expect(await open(fileWith(bytes), { locale })).toMatchObject({ names: [name], readings: null });
  });

  test('names outside ASCII count wherever they stand in the file', async () => {
    const english = Array.from({ length: 400 }, (_, i) => `Owner\x92s check ${i}`);
    const arabic = Array.from({ length: 400 }, (_, i) => `\xC3\xDA\xE3\xC7\xE1 \xC7\xE1\xCD\xDD\xD1 ${i}`);
    const { names } = await open(fileWith([...english, ...arabic]), { askCodePage: undefined });
    expect(names).toContain('أعمال الحفر 399');
  });

  test("the user's choice for this file wins", async () => {
    const chosen = await open(fileWith('Caf\xE9'), { encoding: 'windows-1251' });
    expect(chosen).toMatchObject({ names: ['Cafй'], encoding: 'windows-1251', readings: null });
    await expect(read(fileWith('Caf\xE9'), { encoding: 'ebcdic' })).rejects.toMatchObject({ reason: 'codePage' });
  });

  test('our own exports name their page', async () => {
    const file = fileWith(BETON_IN_CAPITALS).toString('latin1').replace('\tdb\t', '\tcharset=windows-1251\t');
    expect(await open(Buffer.from(file, 'latin1'))).toMatchObject({ names: ['БЕТОН'], encoding: null, readings: null });
  });

  test("a note's stray byte-order mark does not decide", async () => {
    expect((await open(fileWith(BETON, '\xEF\xBB\xBF<p>Gate</p>'), { locale: 'ru' })).names).toEqual(['Бетон']);
  });

  test('control characters in a note do not hide its script', async () => {
    expect((await open(fileWith(BETON, '\xCA\xF0\xEE\xE2\xEB\xFF\0\0'), { askCodePage: undefined })).names).toEqual([
      'Бетон',
    ]);
  });

  test('a long note without spaces is not sampled halfway through a character', async () => {
    const notes = '混凝土浇筑'.repeat(1000);
    expect((await read(fileWith('Dig', utf8(notes)))).projects[0].activities[0].notes).toBe(notes);
    const inGbk = '\xBB\xEC\xC4\xFD\xCD\xC1\xBD\xBD\xD6\xFE'.repeat(1000);
    const { projects } = await read(fileWith('Dig', inGbk));
    expect(projects[0].activities[0].notes).toBe(notes);
  });
});

describe("the job's page", () => {
  const jobNamed = (name, page) => async (namesIn) => ((await namesIn(page))[0].includes(name) ? page : null);

  test('decides once the names, read in it, show the job', async () => {
    const known = await open(fileWith(BETON_IN_CAPITALS), { codePageOfJob: jobNamed('БЕТОН', 'windows-1251') });
    expect(known).toMatchObject({ names: ['БЕТОН'], encoding: 'windows-1251', readings: null });
    const other = await open(fileWith('CAF\xC9'), { codePageOfJob: jobNamed('БЕТОН', 'windows-1251') });
    expect(other.names).toEqual(['CAFÉ']);
  });

  test.each([
    ['the update is UTF-8', utf8('Café'), 'windows-1251'],
    ['the update is no longer UTF-8', 'Caf\xE9', 'utf-8'],
    ['the bytes are no text in it', 'Caf\xE9', 'gbk'],
  ])('gives way where %s', async (_, bytes, page) => {
    expect((await open(fileWith(bytes), { codePageOfJob: async () => page })).names).toEqual(['Café']);
  });
});

describe('an ambiguous file', () => {
  test("is shown in each page that reads it differently, the phone's first", async () => {
    const { readings, names } = await open(fileWith(BETON_IN_CAPITALS), { locale: 'ru-RU' });
    expect([readings[0], names]).toMatchObject([{ encoding: 'windows-1251', names: ['БЕТОН'] }, ['БЕТОН']]);
    expect(readings).toContainEqual(expect.objectContaining({ encoding: 'windows-1252', names: ['ÁÅÒÎÍ'] }));
    expect(new Set(readings.map((reading) => reading.names.join())).size).toBe(readings.length);
  });

  test('of Cyrillic capitals beside English is asked about, with each alphabet on the first screen', async () => {
    const names = ['\xCA\xD0\xCE\xC2\xCB\xDF Lay the roof', '\xCE\xCA\xCD\xC0 Fit the windows of the hall'];
    const { readings } = await open(fileWith(names), { locale: 'en-GB' });
    const first = readings.filter(({ isOnFirstScreen }) => isOnFirstScreen);
    expect(first).toEqual(readings.slice(0, first.length));
    expect(first.flatMap((reading) => reading.names)).toContain('КРОВЛЯ Lay the roof');
    const pages = first.map(({ encoding }) => encoding);
    expect(pages).toEqual(expect.arrayContaining(['windows-1252', 'windows-1253', 'windows-1256']));
    expect(pages.filter((page) => /utf-8|125[0478]/.test(page)).length).toBeLessThan(2);
  });

  test("is one whose letters are not of the phone's language", async () => {
    const file = fileWith('Ger\xFCst stellen');
    expect((await open(file, { locale: 'de_AT' })).readings).toBeNull();
    for (const locale of ['en', 'it']) expect((await open(file, { locale })).readings).not.toBeNull();
  });

  test('shows the one name that tells two pages apart', async () => {
    const alike = Array.from({ length: 1000 }, (_, i) => `CAF\xC9 ${i}`);
    const { readings } = await open(fileWith([...alike.slice(0, 501), 'P\xA3YTA', ...alike.slice(501)]));
    expect(readings.find(({ encoding }) => encoding === 'windows-1250').names).toContain('PŁYTA');
    expect(readings[0].names).toContain('P£YTA');
  });

  test.each([...'àäåæçèéñöøüß°²³±½×µ£'])('a lone %s is right, or right in the first reading', async (mark) => {
    for (const name of [mark, `Mise ${mark} jour`, `PIPE ${mark}300`]) {
      expect((await open(fileWith(name))).names).toEqual([name]);
    }
  });

  test('in UTF-8 with one bad byte offers UTF-8 first, and counts the damaged name', async () => {
    const file = fileWith([utf8('Albañilería'), utf8('Hormigón'), 'Sota\xF1o']);
    const { names, readings, warnings } = await open(file);
    expect([readings[0].encoding, warnings.unreadableValues]).toEqual(['utf-8', 1]);
    expect(names).toEqual(['Albañilería', 'Hormigón', 'Sota\uFFFDo']);
    expect((await open(file, { codePageOfJob: async () => 'utf-8' })).readings).toBeNull();
    expect((await open(file, { codePageOfJob: async () => 'windows-1252' })).names).toEqual(names);
  });

  test('may be valid UTF-8 by chance, which only its own language makes worth a question', async () => {
    const file = fileWith('ZESP\xD3\xA3');
    expect(await open(file, { locale: 'pl' })).toMatchObject({ names: ['ZESPÓŁ'], readings: expect.any(Array) });
    expect((await open(file, { locale: 'pl', codePageOfJob: async () => 'windows-1250' })).readings).toBeNull();
    expect((await open(fileWith(utf8('Straße')), { locale: 'de' })).readings).toBeNull();
  });

  test("with a lone accent and nobody to ask is read in the locale's page", async () => {
    expect((await open(fileWith('Mise \xE0 jour'), { askCodePage: undefined })).names).toEqual(['Mise à jour']);
  });

  test('is not opened when the user cancels', async () => {
    const askCodePage = () => Promise.reject(new CancelledError());
    await expect(open(fileWith('CAF\xC9'), { askCodePage })).rejects.toBeInstanceOf(CancelledError);
  });
});

test.each(Object.keys(SITE_NAMES))('no file in %s is garbled on a phone in that language', async (language) => {
  for (const isInCapitals of [false, true]) {
    const files = (await madeFiles(language, isInCapitals)).slice(0, 30);
    for (const file of files) expect([file.names.at(-1), await outcomeOf(file, language)]).not.toContain('garbled');
  }
});

test('the global TextDecoder is left alone', async () => {
  const before = globalThis.TextDecoder;
  await open(fileWith(BETON));
  expect(globalThis.TextDecoder).toBe(before);
});

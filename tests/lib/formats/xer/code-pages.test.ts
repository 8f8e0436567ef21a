import { read } from '@/tests/builders/read';
import { task, xer } from '@/tests/builders/xer';

/** The name is given as its bytes. Every real XER holds high bytes in its currencies. */
function fileWith(name, memo = '') {
  const CURRTYPE = [{ curr_symbol: '\xA3' }, { curr_symbol: '\xA5' }, { curr_symbol: '\x80' }];
  const TASK = [task(1, { task_name: name }), task(2)];
  return Buffer.from(xer({ CURRTYPE, TASK, TASKMEMO: [{ task_id: 1, task_memo: memo }] }), 'latin1');
}

async function nameIn(file, options = {}) {
  const { projects, warnings } = await read(file, options);
  return [projects[0].activities[0].name, warnings.assumedEncoding];
}

const bytesOf = (text) => Buffer.from(text).toString('latin1');

test.each([
  ['Café fit-out', 'windows-1252', 'Caf\xE9 fit-out'],
  ['Owner’s review', 'windows-1252', 'Owner\x92s review'],
  ['Ø300 pipe', 'windows-1252', '\xD8300 pipe'],
  ['Mise à jour', 'windows-1252', 'Mise \xE0 jour'],
  ['INSTALAÇÕES', 'windows-1252', 'INSTALA\xC7\xD5ES'],
  ['·\xA0\xA0\xA0\xA0Check ties', 'windows-1252', '\xB7\xA0\xA0\xA0\xA0Check ties'],
  ['Temel kazısı ve dış cephe işleri', 'windows-1254', 'Temel kaz\xFDs\xFD ve d\xFD\xFE cephe i\xFEleri'],
  ['Wykop ław i ściany żelbetowe', 'windows-1250', 'Wykop \xB3aw i \x9Cciany \xBFelbetowe'],
  ['Бетон', 'windows-1251', '\xC1\xE5\xF2\xEE\xED'],
  ['أعمال', 'windows-1256', '\xC3\xDA\xE3\xC7\xE1'],
  ['Excavation حفر', 'windows-1256', 'Excavation \xCD\xDD\xD1'],
  ['基础', 'gbk', '\xBB\xF9\xB4\xA1'],
  // The second byte is a backslash.
  ['表示', 'shift_jis', '\x95\x5C\x8E\xA6'],
  ['기초', 'euc-kr', '\xB1\xE2\xC3\xCA'],
  // The last byte is a no-break space in Latin-1.
  ['Attività', 'utf-8', bytesOf('Attività')],
])('reads %s in %s', async (name, encoding, bytes) => {
  expect(await nameIn(fileWith(bytes))).toEqual([name, encoding]);
});

test.each([...'àäåæçèéñöøüß°²±½×µ£'])('a lone %s is never taken for another script', async (mark) => {
  for (const name of [mark, `Pour ${mark} slab`, `Pipe ${mark}300`]) {
    expect((await nameIn(fileWith(name)))[0]).not.toMatch(/[\u0370-\u1FFF\u3000-\uFFFF]/);
  }
});

test('control characters in a note do not hide its script', async () => {
  const file = fileWith('\xC1\xE5\xF2\xEE\xED', '\xCA\xF0\xEE\xE2\xEB\xFF\0\0');
  expect(await nameIn(file)).toEqual(['Бетон', 'windows-1251']);
});

test('names no code page when the names are ASCII', async () => {
  expect(await nameIn(fileWith('Dig'))).toEqual(['Dig', null]);
});

test("the user's choice wins", async () => {
  expect(await nameIn(fileWith('Caf\xE9'), { encoding: 'windows-1251' })).toEqual(['Cafй', 'windows-1251']);
  await expect(read(fileWith('Caf\xE9'), { encoding: 'cp437' })).rejects.toMatchObject({ reason: 'codePage' });
});

test("a note's stray byte-order mark does not decide", async () => {
  expect(await nameIn(fileWith('Dig', '\xEF\xBB\xBF<p>Gate</p>'))).toEqual(['Dig', null]);
});

test('a long note without spaces is not sampled halfway through a character', async () => {
  const notes = '混凝土浇筑'.repeat(1000);
  expect((await read(fileWith('Dig', bytesOf(notes)))).projects[0].activities[0].notes).toBe(notes);
});

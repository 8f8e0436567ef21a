import { buildMpp, rtf } from '@/tests/builders/mpp/mpp';
import { read } from '@/tests/builders/read';

async function readNote(notes) {
  const { projects, warnings } = await read(buildMpp({ tasks: [{ notes }, { notes: rtf('Next') }] }));
  const [first, next] = projects[0].activities;
  expect(next.notes).toBe('Next');
  return { text: first.notes, lost: warnings.unreadableValues };
}

const font = (charset) => `{\\f0\\fnil\\fcharset${charset} A;}{\\f1\\fnil\\fcharset0 B;}`;
const raw = (text) => Buffer.from(text, 'latin1');

test.each([
  ['lines, tabs and escapes', rtf('a\\par b\\line c\\tab d\r\n \\{\\\\\\} \\b bold\\b0 .'), 'a\nb\nc\td {\\} bold.'],
  ['typographic words', rtf('\\ldblquote x\\rdblquote\\~\\endash\\bullet'), '“x”\u00a0–•'],
  ['Western bytes', rtf("b\\'e9ton \\'80"), 'béton €'],
  ['Cyrillic', rtf("\\'c4\\'ee\\'ec", font(204)), 'Дом'],
  ['Arabic', rtf("\\'c8\\'e4\\'c7\\'c1", font(178)), 'بناء'],
  ['Chinese', rtf("\\'b9\\'a4\\'b5\\'d8", font(134)), '工地'],
  ['Korean', rtf("\\'b0\\'f8\\'bb\\'e7", font(129)), '공사'],
  ['Japanese whose second bytes look like ASCII', rtf("\\'8dH\\'83\\\\", font(128)), '工ソ'],
  ['a font that ends with its group', rtf("\\'e9{\\f1\\'e9}\\'e9", font(204)), 'йéй'],
  ["the document's code page", raw("{\\rtf1\\ansi\\ansicpg1250 \\'e8}"), 'č'],
  ['Unicode with substitutes', rtf("\\u1044?\\u-3913\\'3f{\\uc2\\u24037 xyz}\\u8364 ?!"), 'Д\uf0b7工z€!'],
  ['hidden groups', rtf('a{\\*\\generator x{y}}{\\pict 0a0b}{\\object{\\result z}}b'), 'ab'],
  ['binary data with braces and zeros', rtf('a{\\pict\\bin4 }\0{\\}b'), 'ab'],
  ['text beside a large picture', rtf(`Before{\\pict ${'0123abcd\r\n'.repeat(30_000)}}after`), 'Beforeafter'],
  ['a note that is cut short', raw('{\\rtf1 Pour at{\\b  dawn\\'), 'Pour at dawn'],
  ['bare text', raw('C:\\plans {2}\r\nb\xe9ton\0'), 'C:\\plans {2}\nbéton'],
  ['zero bytes as no note', Buffer.alloc(8), null],
  ['white space as no note', rtf(' \\par '), null],
])('reads %s', async (_, notes, text) => {
  expect(await readNote(notes)).toEqual({ text, lost: 0 });
});

test.each([
  ['is nested too deep', rtf(`${'{'.repeat(5000)}x`)],
  ['is in an unknown code page', raw("{\\rtf1\\ansicpg37 \\'c1}")],
  ['is longer than Project allows', rtf('word '.repeat(40_000))],
])('a note that %s is lost and counted', async (_, notes) => {
  expect(await readNote(notes)).toEqual({ text: null, lost: 1 });
});

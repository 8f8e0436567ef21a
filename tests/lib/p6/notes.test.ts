import { NoteKeeper, notesText } from '@/lib/p6/notes';

test.each([
  ['<HTML><HEAD><TITLE>x</TITLE><STYLE>p{}</STYLE></HEAD><BODY><P>One\nline</P><P>Two</P></BODY>', 'One line\nTwo'],
  ['<p>A<br/>B&nbsp;&amp;<!-- <p>hidden</p> --> <b>C</b>&#233;</p>', 'A\nB & Cé'],
  ['<table><tr><td>Crane</td><td>50 t</td></tr></table>', 'Crane 50 t'],
  ['<p>gap < 5 mm, &lt;b&gt;</p>', 'gap < 5 mm, <b>'],
  ['Plain <see RFI 12>\nsecond line', 'Plain <see RFI 12>\nsecond line'],
  ['ï»¿<html><body> </body></html>', null],
])('%j', (html, text) => {
  expect(notesText([{ topicId: null, html: new NoteKeeper().keep(html) }], new Map())).toBe(text);
});

test('each entry that has text stands under its topic', () => {
  const notes = ['Gate 2', '', 'Gate 3'].map((html) => ({ topicId: '1', html }));
  expect(notesText(notes, new Map([['1', 'Access']]))).toBe('Access\nGate 2\n\nAccess\nGate 3');
});

import * as fc from 'fast-check';

import { PLAIN } from '@/lib/export/page/canvas';
import { textWidth } from '@/lib/export/page/text-width';
import { wrap } from '@/lib/export/page/wrap';
import { oneLine } from '@/lib/wording/plain-text';

const wrapAfter = (fitting, text, maxLines = 9) => wrap(text, textWidth(fitting, PLAIN), PLAIN, maxLines);

test.each([
  ['at a space', 'Pour slab -1', 'Pour slab -10 east', ['Pour slab', '-10 east']],
  ['inside an ID after a joint', 'CONS-L2-ST', 'CONS-L2-STR-10', ['CONS-L2-', 'STR-10']],
  ['between ideographs, but not before a comma', '二层楼', '二层楼，东', ['二层', '楼，东']],
  ['between whole emoji', '👷i👷'.slice(0, 4), '👷i👷', ['👷i', '👷']],
])('breaks %s', (_, fitting, text, lines) => {
  expect(wrapAfter(fitting, text)).toEqual(lines);
});

test('tells every line of a right-to-left text its direction', () => {
  expect(wrapAfter('صب سقف', 'صب سقف L2 (3)')).toEqual(['\u202bصب سقف\u202c', '\u202bL2 (3)\u202c']);
});

test('marks a line of a Latin name that starts with Arabic', () => {
  expect(wrapAfter('Cable trays', 'Cable trays في L2')).toEqual(['Cable trays', '\u200eفي L2']);
});

test('ends in an ellipsis when the lines run out', () => {
  expect(wrapAfter('aaaaa', 'aaaa bbbb dddd', 2)).toEqual(['aaaa', 'bbb…']);
});

test('loses no character, and no line is wider than its room', () => {
  const text = fc
    .string({ unit: fc.oneof(fc.constant(' '), fc.string({ unit: 'grapheme', maxLength: 6 })) })
    .map(oneLine);
  const bare = (value) => value.replace(/[ \u200e\u202b\u202c]/g, '');
  fc.assert(
    fc.property(text, fc.integer({ min: 40, max: 200 }), (name, width) => {
      const lines = wrap(name, width, PLAIN, Infinity);
      expect(bare(lines.join(''))).toBe(bare(name));
      lines.forEach((line) => expect(textWidth(line, PLAIN)).toBeLessThan(width + 0.1));
    }),
  );
});

import { detectFormat } from '@/lib/formats/detect';
import { readSchedule } from '@/lib/formats/parse';
import { memorySource, sourceOverBinary } from '@/lib/io/byte-source';

const detect = (content, name = 'file') => detectFormat(memorySource(name, Uint8Array.from(Buffer.from(content))));

test.each([
  ['XER', 'ERMHDR\t8.2'],
  ['XER', '\ufeff\r\n\r\nermhdr\t8.2'],
  ['XER', Buffer.from('\ufeffERMHDR\t8.2', 'utf16le')],
  ['MPX', 'MPX;Microsoft Project;4.0'],
  ['MPX', 'Week 12\nMPX,Microsoft Project,4.0'],
  ['MPP', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['MSPDI', '<?xml version="1.0"?><!-- <APIBusinessObjects> --><p:Project xmlns:p="x">'],
  ['MSPDI', 'March update <draft>\r\n\r\n<?xml version="1.0"?>\r\n<Project xmlns="x">'],
  ['PMXML', '<BusinessObjects>'],
  ['PMXML', 'Week 12\n<APIBusinessObjects>'],
  ['PMXML', Buffer.from('\ufeff<APIBusinessObjects>', 'utf16le').swap16()],
])('%s is known by its content, whatever its extension', async (format, content) => {
  for (const name of ['plan', 'plan.jpg', 'plan.mpp', 'plan.XER']) expect(await detect(content, name)).toBe(format);
});

test.each(['', 'Week 12\n<?xml version="1.0"?>'])('the root is found after %j and a long comment', async (start) => {
  const after = (length) => `${start}<!--${' <Project>'.repeat(length / 10)}--><APIBusinessObjects>`;
  expect(await detect(after(2e6))).toBe('PMXML');
  await expect(detect(after(17e6))).rejects.toMatchObject({ code: 'TOO_LARGE' });
});

test('the extension decides what the content leaves open', async () => {
  expect(await detect('%T\tPROJECT', 'Plan.XER')).toBe('XER');
});

test.each([
  ['empty', ''],
  ['unknownKind', Buffer.from('ffd8ffe000104a464946', 'hex')],
  ['unknownKind', '%PDF-1.7\n<?xml version="1.0"?><x:xmpmeta/>'],
  ['otherXml', '<?xml version="1.0"?><svg/>'],
])('a file is refused as %s', async (reason, content) => {
  await expect(detect(content)).rejects.toMatchObject({ code: 'UNREADABLE', reason });
});

test.each([
  ['gzip', '1f8b0800'],
  ['RAR', '526172211a070100'],
  ['7z', '377abcaf271c0004'],
])('a %s file is named as such, whatever its extension', async (detail, hex) => {
  await expect(detect(Buffer.from(hex, 'hex'), 'plan.xer')).rejects.toMatchObject({ reason: 'archive', detail });
});

test('a file past the size limit is refused after its first bytes', async () => {
  const readBinary = jest.fn(async () => 'ERMHDR\t8.2');
  const source = sourceOverBinary('huge.xer', 401 * 2 ** 20, readBinary);
  await expect(readSchedule(source)).rejects.toMatchObject({ code: 'TOO_LARGE' });
  expect(readBinary).toHaveBeenCalledTimes(1);
});

import { crc32, deflateRawSync } from 'node:zlib';

const NUMBER_WRITERS = {
  2: (bytes, value) => bytes.writeUInt16LE(value),
  4: (bytes, value) => bytes.writeUInt32LE(value),
  8: (bytes, value) => bytes.writeBigUInt64LE(BigInt(value)),
};

/** Each part is a buffer, a string of bytes, or a width and a number. */
function bytesOf(...parts) {
  return Buffer.concat(
    parts.map((part) => {
      if (!Array.isArray(part)) return Buffer.from(part, 'latin1');
      const bytes = Buffer.alloc(part[0]);
      NUMBER_WRITERS[part[0]](bytes, part[1]);
      return bytes;
    }),
  );
}

/**
 * A zip as a streaming tool writes it, with the sizes in the directory only. A file is its content, or an object with
 * the `content` and any of the directory's values that are to be false.
 */
export function zip(files, { isZip64 = false, comment = '', marker = '', part = 0 } = {}) {
  const locals = [];
  const headers = [];
  let position = marker.length;
  for (const [path, file] of Object.entries(files)) {
    const given = file.content === undefined ? { content: file } : file;
    const content = Buffer.from(given.content);
    const { method = 8, flags = 8, size = content.length, checksum = crc32(content), name = Buffer.from(path) } = given;
    const { packed = method === 8 ? deflateRawSync(content) : content } = given;
    const extra = isZip64 ? bytesOf([2, 1], [2, 24], [8, size], [8, packed.length], [8, position]) : '';
    const short = (value) => [4, isZip64 ? 0xffffffff : value];
    const start = [
      [2, 45],
      [2, flags],
      [2, method],
      [4, 0],
    ];
    locals.push(bytesOf('PK\x03\x04', ...start, Buffer.alloc(12), [2, name.length], [2, 0], name, packed));
    const sizes = [[4, checksum], short(packed.length), short(size), [2, name.length], [2, extra.length]];
    headers.push(bytesOf('PK\x01\x02', [2, 45], ...start, ...sizes, Buffer.alloc(10), short(position), name, extra));
    position += locals.at(-1).length;
  }
  const directory = Buffer.concat(headers);
  const count = headers.length;
  const zip64End = bytesOf(
    'PK\x06\x06',
    [8, 44],
    [2, 45],
    [2, 45],
    [8, 0],
    [8, count],
    [8, count],
    [8, directory.length],
    [8, position],
  );
  const locator = bytesOf('PK\x06\x07', [4, 0], [8, position + directory.length], [4, part + 1]);
  const place = isZip64
    ? [Buffer.alloc(8, 0xff)]
    : [
        [4, directory.length],
        [4, position],
      ];
  const end = bytesOf(
    'PK\x05\x06',
    [2, part],
    [2, part],
    [2, count],
    [2, count],
    ...place,
    [2, comment.length],
    comment,
  );
  return Buffer.concat([bytesOf(marker), ...locals, directory, ...(isZip64 ? [zip64End, locator] : []), end]);
}

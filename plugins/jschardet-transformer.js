// jschardet ships its models as one zlib stream, and inflating its 23 MB holds a phone's thread for seconds. They are
// 98% zeros. So this Metro transformer inflates them while bundling, and ships only the bytes that are not zero.
const path = require('node:path');
const { inflateSync } = require('node:zlib');

const expoTransformer = require('@expo/metro-config/babel-transformer');

/** The library as separate modules. Its other builds are single files, with the models inside. */
const JSCHARDET_ENTRY = path.join(path.dirname(require.resolve('jschardet')), 'index.js');
/** jschardet tests its candidates with the global decoder, and Expo's knows only UTF-8. */
const FULL_DECODER = "import { TextDecoder } from '@exodus/bytes/encoding.js';";
const LONGEST_GAP = 255;

/** The source to bundle for a file. Any file outside jschardet keeps its own. */
function bundledSource(file, source) {
  const name = file.replaceAll('\\', '/');
  if (name.endsWith('/jschardet/build/runtime/decompress.js')) return "export * from './decompress.browser.js';";
  if (!name.includes('/jschardet/build/')) return source;
  if (source.includes('new TextDecoder(')) return FULL_DECODER + source;
  if (!name.endsWith('/models/models.bin.js')) return source;
  const [, packed] = /^const data = "(.+)";$/m.exec(source);
  return sparseModule(inflateSync(Buffer.from(packed, 'base64')));
}

/** Holds pairs of bytes: how far to move on, and what stands there. */
function sparseModule(bytes) {
  const pairs = [];
  for (let at = 0, last = 0; at < bytes.length; at++) {
    if (bytes[at] === 0 && at - last < LONGEST_GAP) continue;
    pairs.push(at - last, bytes[at]);
    last = at;
  }
  return `export function readBytes() {
  const pairs = atob('${Buffer.from(pairs).toString('base64')}');
  const bytes = new Uint8Array(${bytes.length});
  for (let i = 0, at = 0; i < pairs.length; i += 2) bytes[(at += pairs.charCodeAt(i))] = pairs.charCodeAt(i + 1);
  return bytes;
}`;
}

module.exports = {
  ...expoTransformer,
  transform: (file) => expoTransformer.transform({ ...file, src: bundledSource(file.filename, file.src) }),
  JSCHARDET_ENTRY,
  bundledSource,
};

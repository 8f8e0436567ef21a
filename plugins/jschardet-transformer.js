// jschardet ships 23 MB of models as one zlib stream, and inflating it holds a phone's thread for seconds. Seven eighths
// of them are for encodings that the app never asks about, and the rest are 98% zeros. So this Metro transformer
// inflates them while bundling, and ships only the bytes that count.
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { inflateSync } = require('node:zlib');

const expoTransformer = require('@expo/metro-config/babel-transformer');

/** This entry has the library as separate modules. Its other builds are single files, with the models inside. */
const JSCHARDET_ENTRY = path.join(path.dirname(require.resolve('jschardet')), 'index.js');
/** jschardet tests its candidates with the global decoder, and Expo's knows only UTF-8. */
const FULL_DECODER = "import { TextDecoder } from '@exodus/bytes/encoding.js';";
/** A model's name is its language and its encoding. UTF-8 is told by its structure, and needs none. */
const WINDOWS_MODEL = /\/(?:cp(?:874|932|949|125\d)|gb18030|big5hkscs)$/;
const BYTES = { modelsHeader: 8, table: 65536, norm: 8, languageNormsHeader: 36 };
const LONGEST_GAP = 255;

const TABLES = new Map([
  ['models.bin.js', windowsModels],
  ['langnorm.bin.js', windowsLanguageNorms],
  ['idf.bin.js', () => inflateSync(dataOf('idf.bin.js'))],
]);

/** Any file outside jschardet keeps its own source. */
function bundledSource(file, source) {
  const name = file.replaceAll('\\', '/');
  if (!name.includes('/jschardet/build/')) return source;
  if (name.endsWith('/runtime/decompress.js')) return "export * from './decompress.browser.js';";
  const table = TABLES.get(path.basename(name));
  if (table) return sparseModule(table());
  return source.includes('new TextDecoder(') ? FULL_DECODER + source : source;
}

function dataOf(file) {
  const source = readFileSync(path.join(path.dirname(JSCHARDET_ENTRY), 'models', file), 'utf8');
  return Buffer.from(/^const data = "(.+)";$/m.exec(source)[1], 'base64');
}

/** The file has a mark and a count, then each model's name and norm, then each model's table. */
function readModels() {
  const bytes = inflateSync(dataOf('models.bin.js'));
  const count = bytes.readUInt32BE(4);
  const kept = [];
  for (let place = 0, at = BYTES.modelsHeader; place < count; place++) {
    const nameEnd = at + 4 + bytes.readUInt32BE(at);
    const tableStart = bytes.length - (count - place) * BYTES.table;
    if (WINDOWS_MODEL.test(bytes.toString('utf8', at + 4, nameEnd))) {
      const table = bytes.subarray(tableStart, tableStart + BYTES.table);
      kept.push({ place, entry: bytes.subarray(at, nameEnd + BYTES.norm), table });
    }
    at = nameEnd + BYTES.norm;
  }
  return { header: bytes.subarray(0, BYTES.modelsHeader), kept };
}

function windowsModels() {
  const { header, kept } = readModels();
  header.writeUInt32BE(kept.length, 4);
  return Buffer.concat([header, ...kept.map(({ entry }) => entry), ...kept.map(({ table }) => table)]);
}

/** This file has one more norm for each model, in the same order. */
function windowsLanguageNorms() {
  const bytes = dataOf('langnorm.bin.js');
  const norms = bytes.subarray(BYTES.languageNormsHeader);
  const kept = readModels().kept.map(({ place }) => norms.subarray(place * BYTES.norm, (place + 1) * BYTES.norm));
  return Buffer.concat([bytes.subarray(0, BYTES.languageNormsHeader), ...kept]);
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

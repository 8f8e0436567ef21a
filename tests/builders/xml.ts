import { sourceOverBytes } from '@/lib/io/byte-source';

/** The vocabulary of documents that are of no real format. */
export const ROOT = { root: /^Root$/, namespace: /^urn:own/ };

/** An array repeats its element, null is a nil one, and text goes in as markup, unescaped. */
function elements(values) {
  return Object.entries(values)
    .flatMap(([name, value]) => [value].flat().map((each) => elementOf(name, each)))
    .join('');
}

function elementOf(name, value) {
  if (value === undefined) return '';
  if (value === null) return `<${name} xsi:nil="true" />`;
  return `<${name}>${typeof value === 'object' ? elements(value) : value}</${name.split(' ')[0]}>`;
}

export function xmlDocument(root, namespace, values) {
  const namespaces = `xmlns="${namespace}" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"`;
  return `<?xml version="1.0" encoding="UTF-8"?><${root} ${namespaces}>${elements(values)}</${root}>`;
}

/** Hands out a file in chunks of the given sizes, in turn. A look at its head is not cut. */
export function chunkedSource(content, sizes) {
  const bytes = Uint8Array.from(Buffer.from(content));
  let reads = 0;
  return sourceOverBytes('schedule', bytes.length, async (position, length) => {
    const size = length > 64 * 1024 ? sizes[reads++ % sizes.length] : length;
    return bytes.subarray(position, position + size);
  });
}

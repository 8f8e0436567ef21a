import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';

/** Random access to a file. Both reads stop at the end of the file, and give nothing past it. */
export interface ByteSource {
  readonly name: string;
  readonly size: number;
  /** Gives one character per byte, since string searches are native on Hermes and byte loops are not. */
  readBinary(position: number, length: number): Promise<string>;
  readBytes(position: number, length: number): Promise<Uint8Array>;
}

/** A chunk divides by 3 to be whole base64, and by 2 to be whole UTF-16 units. */
export const CHUNK_BYTES = 768 * 1024;

export function sourceOverBytes(name: string, size: number, readBytes: ByteSource['readBytes']): ByteSource {
  return {
    name,
    size,
    readBytes,
    readBinary: async (position, length) =>
      latin1toString((await readBytes(position, length)) as Uint8Array<ArrayBuffer>),
  };
}

export function sourceOverBinary(name: string, size: number, readBinary: ByteSource['readBinary']): ByteSource {
  return {
    name,
    size,
    readBinary,
    readBytes: async (position, length) => latin1fromString(await readBinary(position, length)),
  };
}

export function memorySource(name: string, bytes: Uint8Array): ByteSource {
  return sourceOverBytes(name, bytes.length, async (position, length) => bytes.subarray(position, position + length));
}

import { closeSync, fstatSync, openSync, readSync, statSync } from 'node:fs';
import { basename } from 'node:path';

import { readSchedule } from '@/lib/formats/parse';
import type { ByteSource } from '@/lib/io/byte-source';
import type { Schedule } from '@/lib/model/schedule';

import { Failure, fileFailure } from './failure';

export async function readScheduleFile(path: string, encoding: string | null = null): Promise<Schedule> {
  let descriptor: number | undefined;
  try {
    // Readers seek, and a pipe would pass for an empty file.
    if (!statSync(path).isFile()) throw new Failure(`Cannot read ${path}: it is not a regular file.`);
    descriptor = openSync(path, 'r');
    return await readSchedule(sourceOverDescriptor(basename(path), descriptor), { encoding, sliceMs: Infinity });
  } catch (error) {
    throw fileFailure(error, 'read', path);
  } finally {
    if (descriptor !== undefined) closeSync(descriptor);
  }
}

function sourceOverDescriptor(name: string, descriptor: number): ByteSource {
  const { size } = fstatSync(descriptor);
  const read = (position: number, length: number): Buffer => {
    const buffer = Buffer.allocUnsafeSlow(Math.max(0, Math.min(length, size - position)));
    return buffer.subarray(0, readSync(descriptor, buffer, 0, buffer.length, position));
  };
  return {
    name,
    size,
    readBinary: async (position, length) => read(position, length).toString('latin1'),
    readBytes: async (position, length) => {
      const buffer = read(position, length);
      return new Uint8Array(buffer.buffer, 0, buffer.length);
    },
  };
}

import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { basename } from 'node:path';

import { readSchedule } from '@/lib/formats/parse';
import type { ByteSource } from '@/lib/io/byte-source';
import type { Schedule } from '@/lib/model/schedule';

export async function readScheduleFile(path: string, encoding: string | null = null): Promise<Schedule> {
  const descriptor = openSync(path, 'r');
  try {
    return await readSchedule(sourceOverDescriptor(basename(path), descriptor), { encoding, sliceMs: Infinity });
  } finally {
    closeSync(descriptor);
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

import { readSchedule } from '@/lib/formats/parse';
import { memorySource } from '@/lib/io/byte-source';

/** Reads bytes, or text as UTF-8, through detection and the real reader. */
export function read(content, { name = 'schedule', ...options } = {}) {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  return readSchedule(memorySource(name, Uint8Array.from(bytes)), options);
}

import { u32, untilZero } from '../../io/ole/binary';
import type { Stream } from '../../io/ole/stream';
import { unreadable } from '../../io/read-error';

export type MppFormat = 8 | 9 | 12 | 14;

export interface Version {
  format: MppFormat;
  /** This is the release that saved the file, which may be newer than its format. 14 is Project 2010, and 15 is 2013. */
  release: number;
  rootProperties: string | null;
  dataStorage: string;
}

const FORMATS: readonly Omit<Version, 'release'>[] = [
  { format: 14, rootProperties: 'Props14', dataStorage: '   114' },
  { format: 12, rootProperties: 'Props12', dataStorage: '   112' },
  { format: 9, rootProperties: 'Props9', dataStorage: '   19' },
  { format: 8, rootProperties: null, dataStorage: '   1' },
];
const FIRST_STRING_AT = 28;
const HEAD_BYTES = 1024;

/** The `CompObj` stream names the application and then the format. */
export function versionOf(compObj: Stream): Version {
  const bytes = compObj.slice(0, HEAD_BYTES);
  const stringAt = (at: number): string => untilZero(bytes.slice(at + 4, at + 4 + u32(bytes, at)));
  const application = stringAt(FIRST_STRING_AT);
  const formatName = stringAt(FIRST_STRING_AT + 4 + u32(bytes, FIRST_STRING_AT));
  const format = Number(/^MSProject\.(?:MPP|MPT|GLOBAL)(\d+)$/.exec(formatName)?.[1]);
  const release = Number(/Project\D*(\d+)/.exec(application)?.[1] ?? format);
  const known = FORMATS.find((version) => version.format === format);
  if (known) return { ...known, release };
  if (Number.isNaN(release)) throw unreadable('otherOfficeFile');
  throw unreadable(format < 8 || release < 8 ? 'oldVersion' : 'unknownKind');
}

import type { ActivityCode } from './schedule';

/** Keeps the promise that activities with the same value share one object. */
export class CodePool {
  private readonly codes = new Map<string, ActivityCode>();

  share(code: ActivityCode): ActivityCode {
    const key = [code.type, ...(code.parents ?? []), code.value].join('\0');
    const known = this.codes.get(key);
    if (!known) this.codes.set(key, code);
    return known ?? code;
  }
}

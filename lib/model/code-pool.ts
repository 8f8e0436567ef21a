import type { ActivityCode } from './schedule';

/** Keeps the promise that activities with the same value share one object. */
export class CodePool {
  private readonly byType = new Map<string, Map<string, ActivityCode>>();

  share(code: ActivityCode): ActivityCode {
    const { type, parents, value } = code;
    let codes = this.byType.get(type);
    if (!codes) this.byType.set(type, (codes = new Map()));
    const key = parents ? `${parents.join('\0')}\0${value}` : value;
    const known = codes.get(key);
    if (!known) codes.set(key, code);
    return known ?? code;
  }
}

import type { Activity, ActivityCode } from '../model/schedule';

/** One value for each activity, which is all that a P6 code type or a Project field holds. */
export interface CodeColumn {
  type: string;
  isUserField: boolean;
  /** It counts the columns of this type's name that come before it. */
  repeat: number;
  index: number;
}

interface TypeColumns {
  columns: CodeColumn[];
  /** The visit that last met the type, and how many of its columns that one has filled. */
  visit: number;
  filled: number;
}

/** Sorts codes into columns. An activity with two values under one type's name needs two. */
export class CodeColumns {
  readonly columns: CodeColumn[] = [];
  private readonly byType = new Map<string, TypeColumns>();
  private readonly byUserField = new Map<string, TypeColumns>();
  private visitCount = 0;

  each({ codes }: Activity, visit: (code: ActivityCode, column: CodeColumn) => void): void {
    this.visitCount++;
    for (let i = 0; i < codes.length; i++) visit(codes[i], this.nextColumnOf(codes[i]));
  }

  private nextColumnOf({ type, isUserField }: ActivityCode): CodeColumn {
    const known = isUserField ? this.byUserField : this.byType;
    let entry = known.get(type);
    if (!entry) known.set(type, (entry = { columns: [], visit: 0, filled: 0 }));
    if (entry.visit !== this.visitCount) entry.filled = 0;
    entry.visit = this.visitCount;
    const repeat = entry.filled++;
    if (repeat === entry.columns.length) {
      entry.columns.push({ type, isUserField: isUserField === true, repeat, index: this.columns.length });
      this.columns.push(entry.columns[repeat]);
    }
    return entry.columns[repeat];
  }
}

import type { OutlineRow } from '../model/tree';

/** Tells where each row of a list stands, so that the list can go to rows that it has not drawn. */
export class RowOffsets {
  /** Sums go only as far as they are asked for, since a fling measures new rows in every frame. */
  private readonly tops = [0];

  /** `measured` holds heights by `sortOrder`, so that they outlast a change of rows. Others count as `usualHeight`. */
  constructor(
    readonly rows: readonly OutlineRow[],
    private readonly usualHeight: number,
    private readonly measured = new Map<number, number>(),
  ) {}

  measure(index: number, height: number): void {
    if (this.heightOf(index) === height) return;
    this.measured.set(this.rows[index].sortOrder, height);
    this.tops.length = Math.min(this.tops.length, index + 1);
  }

  offsetOf(index: number): number {
    for (let i = this.tops.length - 1; i < index; i++) this.tops.push(this.tops[i] + this.heightOf(i));
    return this.tops[index];
  }

  heightOf(index: number): number {
    return this.measured.get(this.rows[index].sortOrder) ?? this.usualHeight;
  }

  /** Finds the first row of which at least half lies below `offset`. */
  indexAt(offset: number): number {
    let [low, high] = [0, this.rows.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.offsetOf(middle) + this.heightOf(middle) / 2 < offset) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}

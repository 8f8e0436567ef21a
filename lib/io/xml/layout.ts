import { runPattern, skipPattern } from './patterns';
import { fieldOf, type Field } from './shape';

/** One match of `pattern` takes many elements. See `patterns.ts` for its groups. */
export interface Step {
  pattern: RegExp;
  /** The wanted texts among them. */
  fields: Field[];
  /** The step starts with the start tag of an element that has children, and goes on inside it. */
  opens: boolean;
}

const PLAIN_NAME = /^[\w:.-]{1,100}$/;
/** Past these, names are no longer learned, and their elements are read tag by tag. */
const NAMES_PER_FILE = 5000;
const NAMES_PER_ELEMENT = 500;
/** Compiling costs about as much as reading this many children tag by tag, so a small file compiles next to nothing. */
const TAGS_BEFORE_COMPILING = 100;
/** A skip that fails takes time by the square of this. */
const LEAVES_PER_SKIP = 16;

/**
 * The children that a file has put in one kind of element, in the order that it writes them. A program writes every
 * record alike, so a pattern made from the first few takes each later one in native code.
 */
export class Layout {
  readonly children = new Map<string, Layout>();
  /** Takes this element, where it comes next. Null until it has been seen often enough. */
  step: Step | null = null;
  /** Passes over a series of these elements that are to be cut out. */
  skip: Step | null = null;
  private readonly order: Layout[] = [];
  private slowChildren = 0;
  private hasChanged = false;

  constructor(
    /** As written, with any prefix. */
    readonly name: string,
    /** Null for an element that is cut out. */
    readonly field: Field | null,
    private readonly parent: Layout | null = null,
    private readonly file = { names: 0 },
  ) {}

  /** The layout of a child that no step took. `previous` names the tag before it. */
  meet(name: string, previous: () => string): Layout {
    const child = this.children.get(name) ?? this.learn(name, previous);
    if (this.hasChanged && ++this.slowChildren >= TAGS_BEFORE_COMPILING) this.compile();
    return child;
  }

  private learn(name: string, previous: () => string): Layout {
    const shape = this.field?.shape;
    const field = shape ? fieldOf(shape, localNameOf(name)) : null;
    const hasRoom = this.file.names < NAMES_PER_FILE && this.order.length < NAMES_PER_ELEMENT;
    if (!hasRoom || !PLAIN_NAME.test(name)) return new Layout(name, field, null, { names: NAMES_PER_FILE });
    const child = new Layout(name, field, this, this.file);
    this.order.splice(this.order.indexOf(this.children.get(previous())!) + 1, 0, child);
    this.children.set(name, child);
    this.file.names++;
    this.hasChanged = true;
    return child;
  }

  private get isLeaf(): boolean {
    return this.order.length === 0 && !this.field?.shape;
  }

  /** Each run of leaves gets a step, and the start tag is joined to the first. Until then, older steps stay true. */
  private compile(): void {
    this.hasChanged = false;
    this.slowChildren = 0;
    const runs: Layout[][] = [[]];
    for (const child of this.order) {
      if (child.isLeaf) runs[runs.length - 1].push(child);
      else runs.push([]);
    }
    for (const run of runs.filter(({ length }) => length > 0)) {
      const step = this.stepOver(run, false);
      for (const leaf of run) leaf.step = step;
    }
    if (!this.parent) return;
    this.step = this.stepOver(runs[0], true);
    if (runs.length === 1 && runs[0].length <= LEAVES_PER_SKIP) this.skip = this.skipOver(this.parent.name, runs[0]);
  }

  private stepOver(run: Layout[], opens: boolean): Step {
    const leaves = run.map(({ name, field }) => ({ name, isWanted: field !== null }));
    return { pattern: runPattern(this.name, leaves, opens), fields: run.flatMap(({ field }) => field ?? []), opens };
  }

  private skipOver(parent: string, run: Layout[]): Step | null {
    const condition = this.field?.shape?.condition;
    if (this.field && !condition) return null;
    const leaves = run.map(({ name }) => ({
      name,
      unless: localNameOf(name) === condition?.name ? condition.source : null,
    }));
    return { pattern: skipPattern(parent, this.name, leaves), fields: [], opens: false };
  }
}

export function localNameOf(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

import { fieldOf, type Field } from './shape';
import { PLAIN_NUMBER, Step, type Group, type Leaf } from './step';

const PLAIN_NAME = /^[\w:.-]{1,100}$/;
/** Past these, names are no longer learned, and their elements are read tag by tag. */
const NAMES_PER_FILE = 5000;
const NAMES_PER_ELEMENT = 500;
/** Compiling costs about as much as this many children that no step took, so a small file compiles next to nothing. */
const MISSES_BEFORE_PLANNING = 100;
/** These bound a pattern's size, and the time that it takes to fail. */
const LEAVES_PER_GROUP = 12;
const CHILDREN_PER_RUN = 120;
const GROUPS_PER_RUN = 8;
const MAX_REPEATS = 8;

/**
 * The children that a file has put in one kind of element, in the order that it writes them. A program writes every
 * record alike, so a step planned from the first few takes each later one whole. A step that is out of date only stops
 * sooner.
 */
export class Layout {
  readonly children = new Map<string, Layout>();
  /** Takes this element and the siblings after it. */
  step: Step | null = null;
  /** Opens this element and takes its first children. */
  entry: Step | null = null;
  private readonly order: Layout[] = [];
  private isNumber = true;
  private repeats = 1;
  private overflows = 0;
  private misses = 0;
  private patience = MISSES_BEFORE_PLANNING;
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
    if (this.hasChanged && ++this.misses >= this.patience) {
      // A layout that keeps changing is planned ever more rarely.
      this.patience *= 1.5;
      this.plan();
    }
    return child;
  }

  /** This element held that text, and no step took it. */
  noteText(text: string): void {
    if (!this.isNumber || PLAIN_NUMBER.test(text)) return;
    this.isNumber = false;
    this.parent?.noteChange();
  }

  /** The step before stopped at this element. If that keeps happening to a group, a step needs room for more of them. */
  noteStop(): void {
    if (!this.field?.shape || this.repeats >= MAX_REPEATS) return;
    if (++this.overflows < MISSES_BEFORE_PLANNING * this.repeats) return;
    this.overflows = 0;
    this.repeats *= 2;
    this.parent?.plan();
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
    this.noteChange();
    return child;
  }

  /** The parent's steps may hold this element as a group. */
  private noteChange(): void {
    this.hasChanged = true;
    if (this.parent) this.parent.hasChanged = true;
  }

  /** A run ends at a child that needs steps of its own. Reading can resume at each group in it, and just after one. */
  private plan(): void {
    this.hasChanged = false;
    this.misses = 0;
    let run: (Leaf | Group)[] = [];
    let groupCount = 0;
    const parts = this.order.map((child) => child.asLeaf() ?? child.asGroup());
    const waiting: Layout[] = [];
    // Backwards, so that the rest of its run is known when a child gets its step.
    for (let i = parts.length - 1; i >= 0; i--) {
      const part = parts[i];
      if (part === null || groupCount === GROUPS_PER_RUN || run.length === CHILDREN_PER_RUN)
        [run, groupCount] = [[], 0];
      this.order[i].step = null;
      if (part === null) continue;
      run.unshift(part);
      waiting.push(this.order[i]);
      const before = parts[i - 1];
      if ('leaves' in part) groupCount++;
      else if (before && !('leaves' in before) && run.length < CHILDREN_PER_RUN) continue;
      const step = new Step(this.name, run.slice(), false);
      for (const child of waiting.splice(0)) child.step = step;
    }
    this.entry = new Step(this.name, run, true);
  }

  private asLeaf(): Leaf | null {
    const { name, field, isNumber } = this;
    return this.order.length === 0 && !field?.shape ? { name, field, isNumber } : null;
  }

  private asGroup(): Group | null {
    const { name, field, order, repeats } = this;
    const isRecord = field?.shape?.visit !== undefined && !field.shape.condition;
    if (isRecord || order.length > LEAVES_PER_GROUP) return null;
    const leaves = order.flatMap((child) => child.asLeaf() ?? []);
    return leaves.length === order.length ? { name, field, leaves, repeats } : null;
  }
}

export function localNameOf(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

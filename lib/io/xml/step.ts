import type { Field } from './shape';

/** A child that holds no elements. */
export interface Leaf {
  /** As written, with any prefix. */
  name: string;
  /** Null for one that is cut out. */
  field: Field | null;
  isNumber: boolean;
}

/** A child that holds only a few leaves. */
export interface Group {
  name: string;
  field: Field | null;
  leaves: readonly Leaf[];
  /** How many in a row one match takes, where they are wanted. */
  repeats: number;
}

/** Where a match holds a wanted child. */
export interface Slot {
  field: Field;
  index: number;
  isNumber: boolean;
  /** Null for a leaf. */
  inner: Slot[] | null;
}

export interface Pattern {
  /** Its last two groups are the end tag of the enclosing element, if it was reached, and the name that follows. */
  regExp: RegExp;
  slots: Slot[];
}

const TEXT = '[^<]*';
/** No longer, because V8 keeps a longer slice as a view, which would hold the whole piece in memory. */
const NUMBER = '[\\d.-]{0,12}';
/** Text that reads just as it is written. */
const WORD = '[\\w.]*';
/** Any other text may prove garbled, which counts even in a record that is then cut out. */
const ASCII = '[\\0-;=-~]*';
const NEXT_NAME = '(?=<([\\w:.-]+)|)';
/** A regular expression's backtracking stack grows with each repeat. */
const SKIPPED_REPEATS = '{0,200}';

export const PLAIN_NUMBER = new RegExp(`^${NUMBER}$`);

/**
 * Takes a run of an element's children in one match. Any may be missing. The pattern spells out every tag, so it takes
 * only sound XML, and it stops before an attribute, a comment, CDATA or a child out of turn.
 */
export class Step {
  private pattern: Pattern | null = null;
  private groupCount = 0;

  constructor(
    private readonly parent: string,
    private readonly children: readonly (Leaf | Group)[],
    /** It starts with the parent's start tag. */
    readonly opens: boolean,
  ) {}

  compiled(): Pattern {
    if (this.pattern) return this.pattern;
    const slots: Slot[] = [];
    const tag = literal(this.parent);
    const content = this.children.map((child) =>
      'leaves' in child ? this.groups(child, slots) : this.leaf(child, slots),
    );
    const source = `${this.opens ? `<${tag}>${TEXT}` : ''}${content.join('')}(?:(<)/${tag}>${TEXT}|)${NEXT_NAME}`;
    return (this.pattern = { regExp: new RegExp(source, 'y'), slots });
  }

  private leaf({ name, field, isNumber }: Leaf, slots: Slot[]): string {
    if (!field) return optionalLeaf(name, TEXT);
    slots.push({ field, index: ++this.groupCount, isNumber, inner: null });
    return optionalLeaf(name, `(${isNumber ? NUMBER : TEXT})`);
  }

  private groups(group: Group, slots: Slot[]): string {
    const { name, field, leaves, repeats } = group;
    if (!field || field.shape?.condition) return skippedGroups(group);
    let source = '';
    for (let i = 0; i < repeats; i++) {
      const inner: Slot[] = [];
      slots.push({ field, index: ++this.groupCount, isNumber: false, inner });
      const content = leaves.map((leaf) => this.leaf(leaf, inner));
      source += `(?:(<)${restOfGroup(name, content)}`;
    }
    return source + '|)'.repeat(repeats);
  }
}

/** Passes over those that are unwanted, or that plainly fail their condition. */
function skippedGroups({ name, field, leaves }: Group): string {
  const condition = field?.shape?.condition;
  const content = leaves.map((leaf) => {
    if (!condition || !leaf.field) return optionalLeaf(leaf.name, TEXT);
    return optionalLeaf(leaf.name, leaf.field.name === condition.name ? `(?!(?:${condition.source})<)${WORD}` : ASCII);
  });
  return `(?:<${restOfGroup(name, content)})${SKIPPED_REPEATS}`;
}

function restOfGroup(name: string, leaves: string[]): string {
  return `${literal(name)}>${TEXT}${leaves.join('')}</${literal(name)}>${TEXT}`;
}

/** On Hermes an empty alternative is quicker than `?`. */
function optionalLeaf(name: string, content: string): string {
  const tag = literal(name);
  return `(?:<${tag}>${content}</${tag}>${TEXT}|<${tag}(?: xsi:nil="true"|) ?/>${TEXT}|)`;
}

function literal(name: string): string {
  return name.replace(/\./g, '\\.');
}

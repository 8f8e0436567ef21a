/** What a reader needs of an element. Whatever a shape does not name is cut out before the library sees it. */
export interface Shape<Values = unknown> {
  /** Children that hold text, by local name. `@name` is an attribute. */
  readonly texts: readonly string[];
  readonly children: Readonly<Record<string, Shape>>;
  /** Patterns for the texts that mean the same as no element at all. No pattern of a shape may capture. */
  readonly defaults: Readonly<Record<string, string | undefined>>;
  /** The element may be cut out unless its text `name` matches. It is not always cut, so the reader checks again. */
  readonly neededIf?: { name: string; pattern: string };
  visit?(values: Values): void;
}

/** Text is trimmed, and an empty or nil element is absent. */
export type ValuesOf<Of> = Of extends Shape<infer Values> ? Values : never;

type Fields<Text extends string, Children> = { readonly [Name in Text]?: string } & {
  readonly [Name in keyof Children]?: readonly ValuesOf<Children[Name]>[];
};

/** An element that stays inside its parent's values. */
export function element<const Text extends string, Children extends Record<string, Shape> = Record<never, Shape>>(
  texts: readonly Text[],
  children: Children = {} as Children,
  defaults: { readonly [Name in NoInfer<Text>]?: string } = {},
): Shape<Fields<Text, Children>> {
  return { texts, children, defaults };
}

/** An element that is split off and visited when it closes, and so after the records inside it. */
export function record<Values>(shape: Shape<Values>, visit: (values: Values) => void): Shape<Values> {
  return { ...shape, visit };
}

/** A needed element at one path. Its children are made when a file first shows them, so shapes may nest without end. */
export class Place {
  private readonly children = new Map<string, Place>();

  constructor(
    readonly name: string,
    /** Null for an element that holds text. */
    readonly shape: Shape | null,
    readonly defaultText: RegExp | null = null,
  ) {}

  /** Takes a name with or without its prefix. Null for a child that nobody needs. */
  child(tagName: string): Place | null {
    const known = this.children.get(tagName);
    if (known || !this.shape) return known ?? null;
    if (tagName.includes(':')) return this.child(tagName.slice(tagName.lastIndexOf(':') + 1));
    const { texts, children, defaults } = this.shape;
    // The shape's own string serves as the key, since Hermes would hash a file's string at each use.
    const name = texts.concat(Object.keys(children)).find((own) => own === tagName);
    if (name === undefined) return null;
    const defaultText = defaults[name] ? new RegExp(`^(?:${defaults[name]})$`) : null;
    return this.children.set(name, new Place(name, children[name] ?? null, defaultText)).get(name)!;
  }
}

/** What a reader needs of an element. Whatever a shape does not name is cut out before the library sees it. */
export interface Shape<Values = unknown> {
  /** Children that hold text, by local name. On a record, `@name` is an attribute. */
  readonly texts: readonly string[];
  readonly children: Readonly<Record<string, Shape>>;
  /** Texts that mean the same as no element at all. They are cut out too. */
  readonly defaults: Readonly<Record<string, string | undefined>>;
  readonly condition?: Condition;
  visit?(values: Values): void;
}

type RecordShape<Values> = Shape<Values> & Required<Pick<Shape<Values>, 'visit'>>;

interface Condition {
  name: string;
  /** Matches the whole of the text. */
  pattern: RegExp;
  source: string;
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
export function record<Values>(shape: Shape<Values>, visit: (values: Values) => void): RecordShape<Values> {
  return { ...shape, visit };
}

/** Cuts out each such record whose text `name` is absent, or is not matched whole by the pattern, which may capture nothing. */
export function onlyWhere<Values>(
  shape: RecordShape<Values>,
  name: keyof Values & string,
  { source }: RegExp,
): Shape<Values> {
  return { ...shape, condition: { name, source, pattern: new RegExp(`^(?:${source})$`) } };
}

/** A child that a shape names. */
export interface Field {
  name: string;
  /** Null for a child that holds text. */
  shape: Shape | null;
  defaultText: string | undefined;
}

export function fieldOf({ texts, children, defaults }: Shape, localName: string): Field | null {
  // The shape's own string, which Hermes need not hash each time that it serves as a key.
  const name = [...texts, ...Object.keys(children)].find((known) => known === localName);
  return name === undefined ? null : { name, shape: children[name] ?? null, defaultText: defaults[name] };
}

/** What a reader needs of an element. Whatever a shape does not name is cut out before the library sees it. */
export interface Shape<Values = unknown> {
  /** Children that hold text, by local name. On a record, `@name` is an attribute. */
  readonly texts: readonly string[];
  readonly children: Readonly<Record<string, Shape>>;
  /** Texts that mean the same as no element at all. They are cut out too. */
  readonly defaults: Readonly<Record<string, string | undefined>>;
  visit?(values: Values): void;
}

/** Text is trimmed, and an empty or nil element is absent. Equal children may be one shared object. */
export type ValuesOf<Of> = Of extends Shape<infer Values> ? Values : never;

type Fields<Text extends string, Children> = { readonly [Name in Text]?: string } & {
  readonly [Name in keyof Children]?: readonly ValuesOf<Children[Name]>[];
};

/** An element that stays inside its parent's values. The library parses it in one piece, so it must be small. */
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

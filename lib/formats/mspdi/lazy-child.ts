import type { Shape } from '../../io/xml/shape';

/** Adds a child whose shape is made when the file first shows such an element, and never otherwise. */
export function withLazyChild<Values>(shape: Shape<Values>, name: string, make: () => Shape): Shape<Values> {
  let child: Shape | undefined;
  // A getter written beside the spread would be called at once where Babel compiles that to `Object.assign`.
  const children = Object.defineProperty({ ...shape.children }, name, {
    enumerable: true,
    get: () => (child ??= make()),
  });
  return { ...shape, children };
}

/** Each product's lines together, in their order, by the product's id. */
export function byProduct<Line extends {productId?: string | null}>(
  lines: readonly Line[],
) {
  const groups = new Map<Line['productId'], [Line, ...Line[]]>();
  for (const line of lines) {
    const group = groups.get(line.productId);
    if (group) group.push(line);
    else groups.set(line.productId, [line]);
  }
  return groups;
}

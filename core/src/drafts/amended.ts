/** The same object unless something differs, so that nothing is drawn or stored again. */
export function amended<Whole extends object>(
  whole: Whole,
  parts: Partial<Whole>,
) {
  const names = Object.keys(parts) as (keyof Whole)[];
  return names.every(name => parts[name] === whole[name])
    ? whole
    : {...whole, ...parts};
}

export function eachAmended<Item>(items: Item[], amend: (item: Item) => Item) {
  const after = items.map(amend);
  return after.every((item, at) => item === items[at]) ? items : after;
}

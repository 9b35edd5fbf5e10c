/**
 * Remembers a figure for as long as its line lives. Each scan sums the whole
 * draft, but makes a new object of only the line that it changes.
 */
export function oncePerLine<Line extends object, Figure>(
  figureOf: (line: Line) => Figure,
) {
  const known = new WeakMap<Line, Figure>();
  return (line: Line) => {
    let figure = known.get(line);
    if (figure === undefined) known.set(line, (figure = figureOf(line)));
    return figure;
  };
}

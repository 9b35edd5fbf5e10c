/**
 * What was typed, as the API writes a figure. Either decimal sign counts,
 * because a keypad offers the phone's and not the app's. Anything else, such as
 * "1,234.50", stays unreadable for the schema to refuse: a guess could be a
 * thousand times out.
 */
export const typedToDecimal = (typed: string) =>
  typed
    .normalize('NFKC')
    .trim()
    .replace(/[,。]/g, '.')
    .replace(
      /^(-?)\.(\d*)$/,
      (_, minus: string, fraction: string) => `${minus}0.${fraction}`,
    )
    .replace(/^(-?\d+)\.$/, '$1');

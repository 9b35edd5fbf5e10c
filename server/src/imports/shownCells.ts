const SHEET = /^xl\/worksheets\/[^/]+\.xml$/;
const ERROR_TYPE = ' t="e"';
const WHOLE_NUMBER_CELL = /<c r="(\w+)" s="(\d+)"(?: t="n")?><v>(\d+)<\/v>/g;

const formatIdOf = (tag: string) => /numFmtId="(\d+)"/.exec(tag)?.[1];

/** For each cell style, how many digits a format such as 000000 pads a number to. */
function paddedWidths(styles: string) {
  const widths = new Map(
    (styles.match(/<numFmt [^<>]*>/g) ?? []).map(tag => [
      formatIdOf(tag),
      /formatCode="(00+)"/.exec(tag)?.[1]?.length,
    ]),
  );
  const cellStyles = styles.slice(
    styles.indexOf('<cellXfs'),
    styles.indexOf('</cellXfs>'),
  );
  return (cellStyles.match(/<xf\b[^<>]*>/g) ?? []).map(tag =>
    widths.get(formatIdOf(tag)),
  );
}

/**
 * Turns into text the two kinds of cell that read-excel-file would change
 * unannounced: a number shown with leading zeros, which would lose them, and an
 * error such as #N/A, which would pass for an empty cell.
 */
export function keepAsShown(parts: Map<string, Buffer>) {
  const widths = paddedWidths(String(parts.get('xl/styles.xml') ?? ''));
  for (const [name, bytes] of parts) {
    if (
      !SHEET.test(name) ||
      !(widths.some(Boolean) || bytes.includes(ERROR_TYPE))
    )
      continue;
    // Latin-1 gives back every byte as it was, whatever the text.
    const xml = bytes
      .toString('latin1')
      .replace(/(<c [^<>]*) t="e"/g, '$1 t="str"')
      .replace(
        WHOLE_NUMBER_CELL,
        (cell, address: string, style: string, digits: string) => {
          const width = widths[Number(style)] ?? 0;
          return digits.length < width
            ? `<c r="${address}" t="str"><v>${digits.padStart(width, '0')}</v>`
            : cell;
        },
      );
    parts.set(name, Buffer.from(xml, 'latin1'));
  }
}

import {strFromU8, strToU8} from 'fflate';
import qrcode from 'qrcode-generator';

/** The blank border, in modules, that readers need. */
const QUIET_ZONE = 4;

const ALPHANUMERIC = /^[0-9A-Z $%*+./:-]*$/;

/** The QR code of some text, row by row, border included. True is dark. */
export function qrModules(data: string): boolean[][] {
  const code = qrcode(0, 'M');
  // The library takes each character for a byte, so it is given the text's UTF-8.
  const bytes = strFromU8(strToU8(data), true);
  code.addData(bytes, ALPHANUMERIC.test(data) ? 'Alphanumeric' : 'Byte');
  code.make();

  const count = code.getModuleCount();
  const inside = (index: number) => index >= 0 && index < count;
  const indexes = Array.from(
    {length: count + 2 * QUIET_ZONE},
    (_, index) => index - QUIET_ZONE,
  );
  return indexes.map(row =>
    indexes.map(
      column => inside(row) && inside(column) && code.isDark(row, column),
    ),
  );
}

import {qrModules} from './qrModules';

/** A QR code as an SVG path, with a module as its unit. */
export function qrPath(data: string) {
  const modules = qrModules(data);
  const squares = modules.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return {path: squares.join(''), side: modules.length};
}

/** Orders by code unit, which unlike `localeCompare` is the same on every device and on the server. */
export const compareText = (a: string, b: string) =>
  a < b ? -1 : Number(a > b);

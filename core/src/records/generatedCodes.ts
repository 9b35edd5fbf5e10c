export const CODE_PREFIXES = {product: 'P', card: 'M'} as const;

/** Such as P00042, for a record that was given no code. */
export const generatedCode = (prefix: string, number: number) =>
  prefix + String(number).padStart(5, '0');

import {expect, test} from 'vitest';
import {figureRules} from './ownFigures';

test.each(['sale', 'purchase', 'count'] as const)(
  'a barcode that is scanned into a quantity of a %s is refused',
  type => {
    const {qty} = figureRules(type);
    for (const scanned of ['96385074', '1296385074', '5000112637922'])
      expect(qty.safeParse(scanned).error?.issues[0]?.message).toBe(
        'too_large',
      );
    expect(qty.parse('25000000')).toBe('25000000.000');
  },
);

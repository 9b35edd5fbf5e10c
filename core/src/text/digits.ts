// Arabic, Persian, Devanagari, Bengali, Thai, Burmese, Khmer and full-width.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0x17e0, 0xff10];

/** The text with the digits of other scripts as 0 to 9. */
export const plainDigits = (text: string) =>
  text.replace(/[\u0660-\u17e9\uff10-\uff19]/g, character => {
    const point = character.charCodeAt(0);
    const zero = ZEROS.find(each => point >= each && point < each + 10);
    return zero ? String(point - zero) : character;
  });

/** Anything shorter is more likely a size and a count, as in "Cola 330 24", than one number. */
const SHORTEST_GROUPED = 7;

/** The text with plain digits, and without the spaces or hyphens that group a long number. */
export const ungrouped = (text: string) =>
  plainDigits(text).replace(/\d+([ -]\d+)*/g, grouped => {
    const digits = grouped.replace(/\D/g, '');
    return digits.length < SHORTEST_GROUPED ? grouped : digits;
  });

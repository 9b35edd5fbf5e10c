/** The seeds that SEEDS names, such as `7,100-199`, or else the usual ones. */
export const seedsOr = (...usual: number[]) =>
  process.env.SEEDS?.split(',').flatMap(range => {
    const [first, last = first] = range.split('-').map(Number);
    return Array.from({length: last - first + 1}, (_, at) => first + at);
  }) ?? usual;

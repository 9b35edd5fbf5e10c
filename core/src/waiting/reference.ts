/**
 * What a slip says in place of a number while its document waits: the start of
 * the document's id, so that nothing more need be stored to find it by.
 */
export const slipReference = (id: string) =>
  `${id.slice(0, 4)}-${id.slice(4, 8)}`.toUpperCase();

/** The first and last id that a typed reference may stand for. Letters that look like 0 and 1 are read as those. */
export function idsOfReference(typed: string) {
  const [, head, tail] =
    /^([0-9a-f]{4})[-\s]?([0-9a-f]{4})$/.exec(
      typed.trim().toLowerCase().replace(/o/g, '0').replace(/[il]/g, '1'),
    ) ?? [];
  if (!head) return undefined;
  return {
    first: `${head}${tail}-0000-0000-0000-000000000000`,
    last: `${head}${tail}-ffff-ffff-ffff-ffffffffffff`,
  };
}

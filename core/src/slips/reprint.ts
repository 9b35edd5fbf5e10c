import type {DocumentSummary} from '../documents/document';

const DAY_MS = 24 * 60 * 60 * 1000;

interface Phone {
  staffId: string;
  /** The ids of the documents that it has printed lately. */
  printed: readonly string[];
  now: Date;
}

/**
 * Phones don't tell each other what they print. So that a second slip never
 * passes for the first, only its author's first print, within a day, is unmarked.
 */
export const isReprint = (
  {
    id,
    createdBy,
    createdAt,
  }: Pick<DocumentSummary, 'id' | 'createdBy' | 'createdAt'>,
  {staffId, printed, now}: Phone,
) =>
  printed.includes(id) ||
  createdBy !== staffId ||
  now.getTime() - Date.parse(createdAt) > DAY_MS;

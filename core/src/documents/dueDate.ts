import {shiftDay, type Day} from '../dates/calendar';
import {documentTypes, type DocumentType} from './types';

/** Only a bill falls due, and only where its partner has credit days. */
export const dueDateOf = (
  type: DocumentType,
  date: Day,
  partner?: {creditDays?: number | null} | null,
) =>
  documentTypes[type].bills === 1 && partner?.creditDays != null
    ? shiftDay(date, partner.creditDays)
    : null;

import type {Day} from '../dates/calendar';
import {documentTypes, type DocumentType} from './types';

/** The daily sequence is padded to this, and grows past it. */
export const SEQUENCE_DIGITS = 4;

/** A document's number, up to its daily sequence. */
export const numberStem = ({type, date}: {type: DocumentType; date: Day}) =>
  documentTypes[type].prefix + date.replaceAll('-', '');

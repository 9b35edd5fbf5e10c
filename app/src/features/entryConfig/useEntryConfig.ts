import type {DocumentType} from '@stockslip/core/documents/types';
import {useAppSelector} from '../../store/hooks';
import {selectEntryConfigOf} from './selectors';

export const useEntryConfig = (type: DocumentType) =>
  useAppSelector(selectEntryConfigOf)(type);

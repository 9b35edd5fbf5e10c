import {lossWords} from '@stockslip/core/losses/words';
import type {losses as source} from '../en/losses';
import type {Translation} from '../translation';

export const losses: Translation<typeof source> = {
  ...lossWords.zh,
  writeOff: '报损',
  chooseReason: '请选择报损原因。',
};

import {lossWords} from '@stockslip/core/losses/words';
import type {losses as source} from '../en/losses';
import type {Translation} from '../translation';

export const losses: Translation<typeof source> = {
  ...lossWords.es,
  writeOff: 'Dar de baja',
  chooseReason: 'Elige por qué se da de baja esta mercancía.',
};

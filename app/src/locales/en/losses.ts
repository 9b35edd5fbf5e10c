import {lossWords} from '@stockslip/core/losses/words';

export const losses = {
  ...lossWords.en,
  writeOff: 'Write off',
  chooseReason: 'Choose why these goods are written off.',
};

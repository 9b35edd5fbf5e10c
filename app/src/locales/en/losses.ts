import {lossWords} from '@stockslip/core/losses/words';

export const losses = {
  ...lossWords.en,
  writeOff: 'Write off',
  chooseReason: 'Choose why these goods are written off.',
  soldOn: 'Sold {{date}}',
  card: {
    allDates: 'All dates',
    heldNow: 'In stock now',
    unitsNow: '{{unit}} now',
    left: 'Balance {{qty}}',
    from: 'From {{name}}',
    to: 'To {{name}}',
    nothing: 'No movements here',
    nothingHint: 'Choose other dates, or another warehouse.',
  },
  damaged: {
    chip: 'Mark damaged',
    title: 'Damaged goods',
    about:
      'The customer is credited as usual. Damaged goods are written off, and do not go back into stock.',
    all: 'All of it is damaged',
    howMany: 'How many are damaged',
    upTo: 'Enter more than 0, and no more than {{qty}}.',
    note: 'Damaged, written off',
  },
};

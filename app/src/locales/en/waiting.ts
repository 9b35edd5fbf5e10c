export const waiting = {
  bar: {
    waits_one: '{{count}} document waits to be posted',
    waits_other: '{{count}} documents wait to be posted',
    post: 'Post now',
    posting: 'Posting {{at}} of {{all}}…',
    troubled_one: '{{count}} document could not be posted',
    troubled_other: '{{count}} documents could not be posted',
    see: 'See why',
  },
  byItself: 'Post when the signal returns',
  byItselfNote:
    'Documents that waited are sent by themselves, in the order that they happened.',
  postAsPaid: 'Post as paid · {{account}}',
  slip: 'Slip {{reference}}',
  slipLabel: 'Slip',
  slipOut:
    'This waits to be posted as slip {{reference}}, which the customer may hold.',
  change: {
    action: 'Change',
    title: 'Change slip {{reference}}?',
    message:
      'The customer may hold this slip, so give them the new one. The owner will see that it was changed. Tap Post again when you are done.',
  },
  deleteTitle: 'Delete slip {{reference}}?',
  deleteMessage:
    'The customer may hold this slip. Its goods and money will not be booked, and the owner will see that it was deleted.',
  short: {
    title: 'Not enough stock on the books',
    message:
      '{{why}} It can’t be posted until that stock is entered, so check before you hand the goods over.',
  },
  doubt: 'This may not be accepted. {{why}}',
  card: 'With what waits on this device, the card will hold {{amount}}.',
};

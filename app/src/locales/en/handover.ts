export const handover = {
  title: 'Hand over',
  code: 'Hand-over code',
  position: 'Code {{position}} of {{total}}',
  previous: 'Previous code',
  next: 'Next code',
  how_one: 'On the other device, open Drafts and scan this code.',
  how_other:
    'On the other device, open Drafts and scan the {{count}} codes, in any order.',
  locked: 'Your copy is locked until it is handed back or you take it back.',
  scanBack: 'Scan it back',
  takeBack: 'Take back',
  takeBackTitle: 'Take this draft back?',
  takeBackMessage:
    'You won’t get what was changed or inspected on the other device. Only one of the two copies can be posted.',
  cannot: 'This draft can’t be handed over',
  gone: 'This draft is no longer on this device',
  receiveTitle: 'Receive draft',
  receiveHow:
    'Point the camera at the code on the other device, or on the draft’s slip. It needs no network.',
  progress: '{{read}} of {{total}} codes read',
  missing: 'Still to scan: {{positions}}',
  received: 'Draft received',
  kept: {
    order: 'Inspection received. Your later changes to the order are kept.',
    inspection: 'You already had this order. Your inspection is kept.',
  },
  postedElsewhere:
    'Another device has posted one of your drafts, as {{number}}.',
  inspectOnly:
    'You can inspect this order and hand it back. Only sales staff can change or post it.',
  readOnly:
    'Your role can’t change or post this draft. Hand it to someone who can.',
  notStored: 'Draft received, but not saved. The device’s storage may be full.',
  replaceTitle: 'You already have this draft',
  replaceMessage:
    'Replacing your copy loses what you changed or inspected on this device.',
  replace: 'Replace my copy',
  keepMine: 'Keep my copy',
  problems: {
    empty: 'Add a line to it first.',
    too_many_lines:
      'A hand-over holds up to {{most}} lines. Split it into smaller drafts.',
    too_large:
      'It holds too much text for QR codes. Split it into smaller drafts.',
    foreign: 'This code is not a Stockslip draft.',
    damaged: 'This code is damaged. Ask for it to be shown or printed again.',
    newer_version:
      'This code is from a newer Stockslip. Update the app on this device.',
    other_company: 'This draft belongs to another company.',
    not_your_role: 'Your role does not work with this kind of document.',
    posted: 'This draft has already been posted, as {{number}}.',
    already_sent:
      'This device has already sent this draft to the server. Open it in Drafts to see what became of it.',
  },
};

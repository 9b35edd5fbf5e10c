export const drafts = {
  receive: 'Receive a draft',
  postAll: 'Post all ({{waiting}} waiting)',
  postedSome: '{{posted}} of {{all}} posted',
  withheld:
    'Your roles no longer show costs, so your purchase drafts are hidden. They stay on this device.',
  empty: {
    title: 'No drafts',
    message:
      'A document is saved here as you type, and stays on this device until it is posted.',
  },
  status: {
    notSaved: 'Not saved',
    refused: 'Not accepted',
    conflict: 'Posted differently',
    changed: 'Post it again',
    unanswered: 'No answer yet',
    waiting: 'Waiting to post',
    handedOver: 'Handed over',
    in_progress: 'Being inspected',
    partial: 'Partly inspected',
    complete: 'Inspected',
  },
  date: {
    old: 'This is past the {{days}}-day limit on back-dating. To keep it, hand the draft over to the owner, or ask them to raise the limit.',
    oldCorrection:
      'This is past the {{days}}-day limit on back-dating. Hand the correction over to the owner, or make it a new document.',
    closed:
      'The books are closed through {{date}}. Choose a later day, or have the owner reopen them in Settings.',
  },
  outcomes: {
    posted: 'Posted as {{number}}',
    postedWithRest:
      'Posted as {{number}}. What was not delivered is a new draft.',
    deactivated:
      'Deactivated: {{names}}. Have that undone and post again, or choose another.',
    gone: 'No longer in your company: {{names}}. Remove it or choose another, and post again.',
    storageFailed:
      'The draft could not be saved, so nothing was sent. Free some space on the device and try again.',
  },
  delete: {
    action: 'Delete draft',
    title: 'Delete this draft?',
    message: 'This can’t be undone.',
    handedOver: 'The other device keeps its copy, and can still post it.',
    wasPosted:
      'It had already been posted as {{number}}. The owner can void it.',
    mayBePosted:
      'This draft may have been posted. It can be deleted once the server answers.',
    failed: 'The draft could not be deleted. Try again.',
  },
  unreadable: {
    all: 'The drafts on this device could not be read. Nothing has been deleted.',
    some_one: '{{count}} draft could not be read. It is still on this device.',
    some_other:
      '{{count}} drafts could not be read. They are still on this device.',
    delete_one: 'Delete the unreadable draft',
    delete_other: 'Delete the unreadable drafts',
  },
};

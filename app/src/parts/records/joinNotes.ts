/** The parts of a row's second line, without those that are missing. */
export const joinNotes = (...notes: (string | false | null | undefined)[]) =>
  notes.filter(Boolean).join(' · ');

/** The first few names, and an ellipsis if there are more. */
export const someNames = (names: string[], most = 5) =>
  names.slice(0, most).join(', ') + (names.length > most ? '…' : '');

/** Names both the folder of the browser's private files that holds the databases, and the lock on it. */
export const FOLDER = 'catalogue';

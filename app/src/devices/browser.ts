export interface BrowserStatus {
  /**
   * How long the browser keeps drafts and the catalogue. It may drop `evictable`
   * ones when short of room, and on `plainHttp` it keeps only drafts, evictably.
   */
  storage: 'lasting' | 'evictable' | 'plainHttp';
  /** A newer release has been fetched, and waits. */
  updateReady: boolean;
  /** The code of the invite link that opened the page. */
  inviteCode?: string;
}

/** What the app has only as a page, served by the server that it talks to. */
export interface Browser {
  status(): BrowserStatus;
  /** Calls back when the status changes. Returns the way to stop. */
  subscribe(onChange: () => void): () => void;
  forgetInvite(): void;
  /** Some browsers ask the user, and some decide alone. */
  askForLastingStorage(): void;
  /** Reloads the page into the newer release. Resolves to false, and does not, while another tab is open. */
  update(): Promise<boolean>;
}

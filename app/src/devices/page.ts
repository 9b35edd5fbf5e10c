/** One step in a tab's history. */
export interface Visit {
  /** From the app's own root, such as `products/new?barcode=501`. */
  address: string;
  /** Back lowers it by one, and Forward raises it. */
  position: number;
  /** Whose screen it was. A bookmark or a typed address has nobody. */
  staffId?: string;
}

/** The browser's tab that the app is shown in. */
export interface Page {
  visit(): Visit;
  push(visit: Visit): void;
  replace(visit: Visit): void;
  /** Starts a move through the history, which `onMove` reports when it is done. */
  move(steps: number): void;
  onMove(listener: () => void): () => void;
  setTitle(title: string): void;
  /** Has the browser ask before it reloads or closes the tab, until the result is called. */
  askBeforeLeaving(): () => void;
  /** One text that outlasts a reload of this tab, and no more. */
  carry(text: string | null): void;
  carried(): string | null;
}

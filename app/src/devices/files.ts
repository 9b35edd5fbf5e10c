export interface NamedFile {
  /** With its extension. */
  name: string;
  bytes: Uint8Array;
}

export class FileTooLarge extends Error {
  override readonly name = 'FileTooLarge';
}

export interface DropTarget {
  onHover(hovering: boolean): void;
  /** `read` gives the dropped file as `pick` would. */
  onDrop(read: Files['pick']): void;
}

export interface Files {
  /** Null if the user cancels. Rejects with FileTooLarge before reading a file past `maxBytes`. */
  pick(options: {maxBytes: number}): Promise<NamedFile | null>;
  /** Only where files are dragged about. Gives a way to stop. */
  watchDrops?(target: DropTarget): () => void;
}

/** A photo's longer side, in pixels, once shrunk. */
export const PHOTO_SIDE = 800;
/** Of its JPEG, out of 100. */
export const PHOTO_QUALITY = 80;

/** Both give a shrunk JPEG, or null if the user cancels. */
export interface Photos {
  /** Obtain the `camera` permission first. A computer can only pick. */
  take?(): Promise<Uint8Array | null>;
  pick(): Promise<Uint8Array | null>;
}

/** The share sheet. Cancelling it is not a failure. Where there is none, text is copied and a file is downloaded. */
export interface Sharing {
  shareText(text: string, title: string): Promise<'copied' | void>;
  shareFile(file: NamedFile & {mimeType: string}): Promise<void>;
}

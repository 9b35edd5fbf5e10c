export interface NamedFile {
  /** With its extension. */
  name: string;
  bytes: Uint8Array;
}

export class FileTooLarge extends Error {
  override readonly name = 'FileTooLarge';
}

export interface Files {
  /** Null if the user cancels. Rejects with FileTooLarge before reading a file past `maxBytes`. */
  pick(options: {maxBytes: number}): Promise<NamedFile | null>;
}

/** A photo's longer side, in pixels, once shrunk. */
export const PHOTO_SIDE = 800;

/** Both give a shrunk JPEG, or null if the user cancels. */
export interface Photos {
  /** Obtain the `camera` permission first. */
  take(): Promise<Uint8Array | null>;
  pick(): Promise<Uint8Array | null>;
}

/** The phone's share sheet. Cancelling it is not a failure. */
export interface Sharing {
  shareText(text: string, title: string): Promise<void>;
  shareFile(file: NamedFile & {mimeType: string}): Promise<void>;
}

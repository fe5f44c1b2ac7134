export interface PickedFile {
  name: string;
  /** In bytes, known before anything is read. */
  size: number;
  bytes(): Promise<Uint8Array>;
}

export interface Files {
  /** Offers files of every type, since chats and drives mislabel them. Null if cancelled. */
  pick(): Promise<PickedFile | null>;
  /** Writes a UTF-8 file piece by piece, then opens the share sheet on it. */
  share(
    file: { name: string; mimeType: string },
    produce: (append: (text: string) => void) => Promise<void> | void,
  ): Promise<void>;
  /** Deletes what earlier shares and picks left in the app's cache. */
  sweep(): void;
}

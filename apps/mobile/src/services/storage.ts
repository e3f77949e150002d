/** Read-only files that ship with the app. A `path` is relative to `assets/`. */
export interface Assets {
  readBase64(path: string): Promise<string>;
}

/** Private files that are excluded from backups. A `path` has the form `directory/name`. */
export interface FileStore {
  readBase64(path: string): Promise<string>;
  /** Creates the directory if it is missing. A failed write leaves no file at `path`. */
  writeBase64(path: string, base64: string): Promise<void>;
  /** Resolves without an error if `path` does not exist. */
  deleteFile(path: string): Promise<void>;
}

export interface PickedDocument {
  name: string;
  byteCount: number;
  readBase64(): Promise<string>;
}

export interface DocumentPicker {
  /** Resolves to `null` if the player cancels. */
  pickTextFile(): Promise<PickedDocument | null>;
}

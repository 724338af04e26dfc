export type SharedFile = { uri: string; mimeType: string };

export interface FileSharer {
  /** Opens the system share sheet and resolves when it closes. Neither platform reports whether the user cancelled. */
  shareFile(file: SharedFile): Promise<void>;
}

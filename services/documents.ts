export interface Documents {
  /** Writes a PDF to a path in the file store. Images in `html` must be data URIs. */
  renderPdf(html: string, destinationPath: string): Promise<void>;
  /** Opens the share sheet, which reports no outcome. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Returns a URI that the file store can read, or null when the picker is cancelled. */
  pickFile(): Promise<string | null>;
}

import type { SharedFile } from './FileSharer';

/** A point is 1/72 inch. */
export type PageLayout = { widthPoints: number; heightPoints: number; marginPoints: number };

export type PdfRequest = {
  /** A self-contained document: iOS loads no local URL while printing. */
  html: string;
  pageLayout: PageLayout;
  /** The file name without its extension. */
  baseName: string;
};

export interface PdfExporter {
  /** Writes an unencrypted temporary file, which the caller deletes through `TemporaryFiles`. */
  exportPdf(request: PdfRequest): Promise<SharedFile>;
}

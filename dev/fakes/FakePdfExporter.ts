import type { PdfExporter, PdfRequest } from '@/services/PdfExporter';

import type { FakeFileSystem } from './FakeFileSystem';

/** Writes the HTML itself, which a browser can show and print. */
export class FakePdfExporter implements PdfExporter {
  readonly requests: PdfRequest[] = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async exportPdf(request: PdfRequest): Promise<{ uri: string; mimeType: string }> {
    this.requests.push(request);
    return { uri: await this.fileSystem.writeText(`${request.baseName}.html`, request.html), mimeType: 'text/html' };
  }
}

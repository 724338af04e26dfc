import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PdfExporter } from '@/services/PdfExporter';

import { expoTemporaryFiles } from './expoTemporaryFiles';

export const expoPdfExporter: PdfExporter = {
  async exportPdf({ html, pageLayout: { widthPoints, heightPoints, marginPoints }, baseName }) {
    const printedFile = await printToFileAsync({
      html,
      width: widthPoints,
      height: heightPoints,
      // Only iOS reads `margins`. Android takes them from the document's `@page` rule.
      margins: { top: marginPoints, right: marginPoints, bottom: marginPoints, left: marginPoints },
      // Android's WebView would otherwise apply the system font scale to the page.
      textZoom: 100,
    });
    // expo-print names the file with a UUID, which the recipient would see.
    const uri = expoTemporaryFiles.reserveUri(`${baseName}.pdf`);
    await new File(printedFile.uri).move(new File(uri));
    return { uri, mimeType: 'application/pdf' };
  },
};

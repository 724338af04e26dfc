import type { AdProvider } from './AdProvider';
import type { PaymentProvider } from './PaymentProvider';
import type { PdfExporter } from './PdfExporter';
import type { WindowAppearance } from './WindowAppearance';

export type PremiumServices = {
  paymentProvider: PaymentProvider;
  adProvider: AdProvider;
  pdfExporter: PdfExporter;
  windowAppearance: WindowAppearance;
};

import { selectBundledAd } from '@/domain/premium/adCatalog';
import type { AdProvider } from '@/services/AdProvider';

import type { FakeEnvironment } from './FakeEnvironment';
import { FakePaymentProvider } from './FakePaymentProvider';
import { FakePdfExporter } from './FakePdfExporter';
import { FakeWindowAppearance } from './FakeWindowAppearance';

export type FakePremiumServices = {
  paymentProvider: FakePaymentProvider;
  adProvider: AdProvider & { openedUrls: string[] };
  pdfExporter: FakePdfExporter;
  windowAppearance: FakeWindowAppearance;
};

export function createFakePremiumServices(environment: FakeEnvironment): FakePremiumServices {
  const openedUrls: string[] = [];
  return {
    paymentProvider: new FakePaymentProvider(environment),
    adProvider: { openedUrls, selectAd: selectBundledAd, openLink: async (url) => void openedUrls.push(url) },
    pdfExporter: new FakePdfExporter(environment.fileSystem),
    windowAppearance: new FakeWindowAppearance(),
  };
}

import type { PremiumServices } from '@/services/PremiumServices';

import { bundledAdProvider } from './bundledAdProvider';
import { createExpoPaymentProvider } from './createExpoPaymentProvider';
import { expoPdfExporter } from './expoPdfExporter';
import { nativeWindowAppearance } from './nativeWindowAppearance';

export function createPremiumServices(): PremiumServices {
  return {
    paymentProvider: createExpoPaymentProvider(),
    adProvider: bundledAdProvider,
    pdfExporter: expoPdfExporter,
    windowAppearance: nativeWindowAppearance,
  };
}

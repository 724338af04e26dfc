import { Linking } from 'react-native';

import { selectBundledAd } from '@/domain/premium/adCatalog';
import type { AdProvider } from '@/services/AdProvider';

export const bundledAdProvider: AdProvider = { selectAd: selectBundledAd, openLink: (url) => Linking.openURL(url) };

import type { PropsWithChildren, ReactElement } from 'react';

import { AnalyticsContext } from '@/services/AnalyticsContext';
import { ReauthenticationContext } from '@/services/ReauthenticationContext';

export function PrivacyProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <AnalyticsContext value={() => undefined}>
      <ReauthenticationContext value={() => Promise.resolve(true)}>{children}</ReauthenticationContext>
    </AnalyticsContext>
  );
}

import { useLingui } from '@lingui/react/macro';
import type { ComponentProps, ReactElement } from 'react';

import { Screen } from '@/ui/screen/Screen';

export function ImportLayout(props: Pick<ComponentProps<typeof Screen>, 'footer' | 'glow' | 'children'>): ReactElement {
  const { t } = useLingui();
  return <Screen title={t({ message: 'Import', context: 'screen title' })} {...props} />;
}

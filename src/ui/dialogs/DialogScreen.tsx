import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import type { ScreenProps } from '@/services/routes/routeTypes';

import { dialogRequests } from './useDialog';

export function DialogScreen({ route, navigation }: ScreenProps<'Dialog'>): ReactElement | undefined {
  const { dialogId } = route.params;
  const [request] = useState(() => dialogRequests.get(dialogId));
  const [outcome, setOutcome] = useState<{ result: unknown } | null>(null);
  const resolveRequest = useEffectEvent(() => {
    dialogRequests.delete(dialogId);
    request?.resolveResult(outcome?.result);
  });

  useEffect(() => {
    if (outcome) {
      navigation.goBack();
    }
  }, [outcome, navigation]);
  // Resolving on unmount lets the caller navigate without racing the removal of this route.
  useEffect(() => () => resolveRequest(), []);

  return request?.renderDialog((result) => setOutcome((firstOutcome) => firstOutcome ?? { result }));
}

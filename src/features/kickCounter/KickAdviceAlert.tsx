import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { MILLISECONDS_PER_SECOND } from '@/domain/dates/instant';
import { getKickAdviceInstant, getKickSessionState } from '@/domain/pregnancy/kickSession';
import type { KickSession, Pregnancy } from '@/domain/pregnancy/pregnancy';
import { useNow } from '@/services/useNow';
import { putRecord } from '@/storage/changes';
import { usePregnancyEntries } from '@/storage/pregnancyHooks';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { Button } from '@/ui/Button';
import { CallAlert } from '@/ui/pregnancy/CallAlert';

/** Shown from the time limit of a session with fewer than 10 kicks until the user acknowledges it. */
export function KickAdviceAlert({ pregnancy }: { pregnancy: Pregnancy }): ReactElement | null {
  const session = usePregnancyEntries('kickSessions', pregnancy.id).find(
    (entry) => getKickAdviceInstant(entry) !== null,
  );
  return session ? <SessionAdvice session={session} phoneNumber={pregnancy.phoneNumber} /> : null;
}

function SessionAdvice({
  session,
  phoneNumber,
}: {
  session: KickSession;
  phoneNumber: string | undefined;
}): ReactElement | null {
  const { t } = useLingui();
  const saveChanges = useSaveChanges();
  const now = useNow(MILLISECONDS_PER_SECOND);
  if (!getKickSessionState(session, now).isAdviceDue) {
    return null;
  }
  return (
    <CallAlert
      title={t`Call your maternity unit now. Don’t wait until tomorrow.`}
      message={t`You counted fewer than 10 kicks in 2 hours. You can call at any hour, day or night.`}
      phoneNumber={phoneNumber}
    >
      <Button
        label={t`I understand`}
        variant="outline"
        size="small"
        onPress={() => saveChanges([putRecord('kickSessions', { ...session, isAdviceAcknowledged: true })])}
      />
    </CallAlert>
  );
}

import { useLingui } from '@lingui/react/macro';
import Footprints from 'lucide-react-native/icons/footprints';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { TARGET_KICK_COUNT } from '@/domain/pregnancy/kickSession';
import type { KickSession } from '@/domain/pregnancy/pregnancy';
import { Button, ButtonRow } from '@/ui/Button';
import { LargeButton } from '@/ui/pregnancy/LargeButton';

import { useKickActions } from './useKickActions';

type KickControlsProps = {
  pregnancyId: string;
  /** The running or just completed session. */
  session: KickSession | undefined;
  onReset: () => void;
};

export function KickControls({ pregnancyId, session, onReset }: KickControlsProps): ReactElement {
  const { t } = useLingui();
  const { logKick, startSession, undoKick, stopSession } = useKickActions(pregnancyId);
  const kickCount = session?.kickInstants.length ?? 0;
  const isCompleted = kickCount === TARGET_KICK_COUNT;
  return (
    <>
      {session ? (
        <ButtonRow>
          <Button
            label={t`Undo`}
            spokenLabel={t`Undo the last kick`}
            icon={Undo2}
            variant="outline"
            size="small"
            isDisabled={kickCount === 0}
            onPress={() => undoKick(session)}
          />
          <Button
            label={isCompleted ? t`New count` : t`Stop counting`}
            variant="outline"
            size="small"
            onPress={isCompleted ? onReset : () => stopSession(session)}
          />
        </ButtonRow>
      ) : (
        <Button
          label={t`No kick yet? Start the timer`}
          variant="text"
          tone="fertile"
          size="small"
          onPress={startSession}
        />
      )}
      <LargeButton
        label={t`I felt a kick`}
        spokenValue={t`${kickCount} of 10 kicks`}
        icon={Footprints}
        tone="fertile"
        isDisabled={isCompleted}
        onPress={logKick}
      />
    </>
  );
}

import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';

import { MILLISECONDS_PER_MINUTE, toLocalDate } from '@/domain/dates/instant';
import { findRunningKickSession, getKickSessionState } from '@/domain/pregnancy/kickSession';
import { formatDuration } from '@/i18n/formatDuration';
import { useTimeZone, useToday } from '@/services/TodayProvider';
import { useNow } from '@/services/useNow';
import { usePregnancyEntries } from '@/storage/pregnancyHooks';
import { ToolTile } from '@/ui/pregnancy/ToolTile';

export function KickTile({ pregnancyId }: { pregnancyId: string }): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const today = useToday();
  const timeZone = useTimeZone();
  const now = useNow(MILLISECONDS_PER_MINUTE);
  const sessions = usePregnancyEntries('kickSessions', pregnancyId);

  function getCaption(): string {
    if (findRunningKickSession(sessions, now)) {
      return t`Counting now`;
    }
    const latestSession = sessions.at(-1);
    // An earlier day's result would read as reassurance about today.
    if (!latestSession || toLocalDate(latestSession.startedAt, timeZone) !== today) {
      return t`Start a count`;
    }
    const { kickCount, elapsedMilliseconds } = getKickSessionState(latestSession, now);
    const duration = formatDuration(i18n, elapsedMilliseconds);
    return t`${kickCount} in ${duration}`;
  }

  return (
    <ToolTile
      title={t`Kicks`}
      caption={getCaption()}
      icon={Footprints}
      tone="fertile"
      onPress={() => navigation.navigate('KickCounter')}
    />
  );
}

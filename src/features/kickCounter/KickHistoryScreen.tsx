import { useLingui } from '@lingui/react/macro';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';

import { MILLISECONDS_PER_MINUTE, toLocalDate } from '@/domain/dates/instant';
import { useFormats } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useTimeZone } from '@/services/TodayProvider';
import { useNow } from '@/services/useNow';
import { useOngoingPregnancy, usePregnancyEntries } from '@/storage/pregnancyHooks';
import { EmptyState } from '@/ui/EmptyState';
import { EntryList } from '@/ui/pregnancy/EntryList';
import { KickDurationCard } from '@/ui/pregnancy/KickDurationCard';
import { Screen } from '@/ui/screen/Screen';

import { KickSessionRow } from './KickSessionRow';

export function KickHistoryScreen({ route, navigation }: ScreenProps<'KickHistory'>): ReactElement {
  const { t } = useLingui();
  const { formatDateTitle } = useFormats();
  const timeZone = useTimeZone();
  const now = useNow(MILLISECONDS_PER_MINUTE);
  const sessions = usePregnancyEntries('kickSessions', route.params.pregnancyId);
  const isOngoing = useOngoingPregnancy()?.id === route.params.pregnancyId;
  return (
    <Screen title={t`Kick counts`} isScrollable={false}>
      <EntryList
        entries={[...sessions].reverse()}
        getSectionTitle={({ startedAt }) => formatDateTitle(toLocalDate(startedAt, timeZone), 'monthWithYear')}
        renderEntry={(session) => (
          <KickSessionRow
            session={session}
            now={now}
            onPress={() => navigation.navigate('KickSession', { sessionId: session.id })}
          />
        )}
        header={<KickDurationCard sessions={sessions} isAdviceShown={isOngoing} />}
        emptyState={
          <EmptyState
            icon={Footprints}
            tone="fertile"
            title={t`No counts saved`}
            message={t`Each count from the kick counter is listed here.`}
          />
        }
      />
    </Screen>
  );
}

import { useLingui } from '@lingui/react/macro';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { toLocalDate } from '@/domain/dates/instant';
import { listFinishedContractions, measureContractions } from '@/domain/pregnancy/contraction';
import { useFormats } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useTimeZone } from '@/services/TodayProvider';
import { usePregnancyEntries } from '@/storage/pregnancyHooks';
import { EmptyState } from '@/ui/EmptyState';
import { EntryList } from '@/ui/pregnancy/EntryList';
import { Screen } from '@/ui/screen/Screen';

import { ContractionRow } from './ContractionRow';
import { LatestContractionsCard } from './LatestContractionsCard';

export function ContractionHistoryScreen({ route }: ScreenProps<'ContractionHistory'>): ReactElement {
  const { t } = useLingui();
  const { formatDateTitle } = useFormats();
  const timeZone = useTimeZone();
  const contractions = measureContractions(usePregnancyEntries('contractions', route.params.pregnancyId));
  const finishedContractions = listFinishedContractions(contractions);
  return (
    <Screen title={t`All contractions`} isScrollable={false}>
      <EntryList
        entries={finishedContractions}
        header={<LatestContractionsCard contractions={finishedContractions} />}
        getSectionTitle={({ startedAt }) => formatDateTitle(toLocalDate(startedAt, timeZone), 'longWithWeekday')}
        renderEntry={(contraction) => <ContractionRow contraction={contraction} />}
        emptyState={
          <EmptyState
            icon={Timer}
            tone="period"
            title={t`No contractions timed`}
            message={t`Each one that you time is listed here, and you can correct it.`}
          />
        }
      />
    </Screen>
  );
}

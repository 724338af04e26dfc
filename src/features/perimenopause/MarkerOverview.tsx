import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Droplet from 'lucide-react-native/icons/droplet';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';

import type { LocalDate } from '@/domain/dates/localDate';
import { MONTHS_PER_YEAR } from '@/domain/dates/months';
import { MARKER_DAY_COUNT, type MarkerCount } from '@/domain/perimenopause/getMenopauseMarker';
import { useFormats } from '@/i18n/LocaleProvider';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

import { MarkerConfirmation } from './MarkerConfirmation';
import { MarkerGauge } from './MarkerGauge';
import { useMenopauseMarker } from './useMenopauseMarker';
import { usePickBleedingDate } from './usePickBleedingDate';

const SUSPENSION_MESSAGES = {
  hormones: msg`Hormonal birth control can stop or cause bleeding, so 12 months without it says nothing about menopause.`,
  pregnancy: msg`Periods stop during pregnancy and just after it, so that time doesn’t count.`,
};

function CountGauge({ count }: { count: MarkerCount }): ReactElement {
  const { t } = useLingui();
  const { dayCount, isAfterSuspension } = count;
  const remainingDayCount = MARKER_DAY_COUNT - dayCount;
  const caption = isAfterSuspension
    ? t({
        message: plural(dayCount, { one: 'day since the count restarted', other: 'days since the count restarted' }),
      })
    : t({ message: plural(dayCount, { one: 'day since you last bled', other: 'days since you last bled' }) });
  const label =
    remainingDayCount > 0
      ? t({ message: plural(remainingDayCount, { one: '# day to 12 months', other: '# days to 12 months' }) })
      : t`Please confirm`;
  return (
    <MarkerGauge
      fraction={Math.min(1, dayCount / MARKER_DAY_COUNT)}
      figure={String(dayCount)}
      caption={caption}
      tag={{ label }}
    />
  );
}

function ReachedGauge({ markerDate }: { markerDate: LocalDate }): ReactElement {
  const { t } = useLingui();
  const date = useFormats().formatDate(markerDate, 'shortWithYear');
  return (
    <MarkerGauge
      fraction={1}
      figure={String(MONTHS_PER_YEAR)}
      caption={t({ message: 'months without a period', comment: 'Follows the figure 12.' })}
      tag={{ label: t`Reached ${date}`, icon: Check }}
    />
  );
}

/** The 12-month marker in each of its states. */
export function MarkerOverview(): ReactElement {
  const { t, i18n } = useLingui();
  const marker = useMenopauseMarker();
  const pickBleedingDate = usePickBleedingDate();
  switch (marker.status) {
    case 'noDate':
      return (
        <EmptyState
          icon={Sunset}
          title={t`When did you last bleed?`}
          message={t`The count to 12 months starts there. Spotting counts too, and a close guess is fine.`}
        >
          <Button label={t`Choose a date`} icon={Droplet} variant="outline" onPress={() => pickBleedingDate()} />
        </EmptyState>
      );
    case 'suspended':
      return (
        <EmptyState
          icon={CirclePause}
          title={t`The 12-month count is paused`}
          message={i18n._(SUSPENSION_MESSAGES[marker.reason])}
        />
      );
    case 'counting':
      return <CountGauge count={marker} />;
    case 'unconfirmed':
      return (
        <>
          <CountGauge count={marker} />
          <MarkerConfirmation count={marker} />
        </>
      );
    case 'reached':
      return <ReachedGauge markerDate={marker.markerDate} />;
  }
}

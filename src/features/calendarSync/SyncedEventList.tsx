import { useLingui } from '@lingui/react/macro';
import Droplet from 'lucide-react-native/icons/droplet';
import Info from 'lucide-react-native/icons/info';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';

import { getEventTitle } from '@/i18n/calendarTexts';
import { useFormats } from '@/i18n/LocaleProvider';
import type { CalendarAccount } from '@/services/DeviceCalendar';
import { useCycleAnalysis, useVisiblePredictions } from '@/storage/cycleHooks';
import { useProfile } from '@/storage/readHooks';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { LockedRow } from '@/ui/LockedRow';
import { Section } from '@/ui/Section';

import { useCalendarPlan } from './useCalendarPlan';

/** What the device calendar holds, with the meaning of each discreet title. */
export function SyncedEventList({ account }: { account: CalendarAccount }): ReactElement {
  const { t, i18n } = useLingui();
  const { formatDateRange } = useFormats();
  const { isDiscreet } = useProfile();
  const events = useCalendarPlan();
  const predictionCount = useCycleAnalysis().predictions.length;
  const hasLockedPredictions = useVisiblePredictions().length < predictionCount;
  const accountName = account.name;
  return (
    <Section
      title={t`In your calendar`}
      subtitle={account.isOnDevice ? t`Stored on this phone` : t`Stored in ${accountName}`}
    >
      <ListGroup>
        {events.map((event) => (
          <ListRow
            key={`${event.type}:${event.startDate}`}
            icon={event.type === 'fertileWindow' ? Sprout : Droplet}
            tone={event.type === 'fertileWindow' ? 'fertile' : 'period'}
            title={getEventTitle(event.type, { i18n, isDiscreet })}
            value={formatDateRange(event)}
            subtitle={isDiscreet ? getEventTitle(event.type, { i18n, isDiscreet: false }) : undefined}
          />
        ))}
        {events.length === 0 && (
          <ListRow
            icon={Info}
            tone="neutral"
            title={t`No dates yet`}
            subtitle={t`They appear once there is a prediction.`}
          />
        )}
        {hasLockedPredictions && (
          <LockedRow icon={Droplet} title={t`Next 12 months`} subtitle={t`Premium adds the later dates`} />
        )}
      </ListGroup>
    </Section>
  );
}

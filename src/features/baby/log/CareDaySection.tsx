import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { CareCategory } from '@/domain/baby/baby';
import type { CareDay } from '@/domain/baby/describeCareDay';
import type { Instant } from '@/domain/dates/instant';
import { isSameYear } from '@/domain/dates/months';
import { formatDayTotals } from '@/features/baby/careText';
import { DayTimelineAxis, DayTimeline } from '@/features/baby/DayTimeline';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { Column } from '@/ui/layout';
import { ListGroup } from '@/ui/ListGroup';
import { Section } from '@/ui/Section';
import { SECTION_GAP } from '@/ui/theme/metrics';

import { DiaperRow, FeedRow, SleepRow } from './entryRows';

type CareDaySectionProps = { day: CareDay; category: CareCategory; now: Instant };

function renderEntryRows({ day, category, now }: CareDaySectionProps): ReactElement[] {
  switch (category) {
    case 'feeds':
      return day.feeds.map((feed) => <FeedRow key={feed.id} feed={feed} />);
    case 'diapers':
      return day.diapers.map((diaper) => <DiaperRow key={diaper.id} diaper={diaper} />);
    case 'sleeps':
      return day.sleeps.map((sleep) => <SleepRow key={sleep.id} sleep={sleep} day={day} now={now} />);
  }
}

export function CareDaySection(props: CareDaySectionProps): ReactElement {
  const { day, category } = props;
  const { t, i18n } = useLingui();
  const formats = useFormats();
  const today = useToday();
  const dateText = formats.formatDateTitle(day.date, isSameYear(day.date, today) ? 'longWithWeekday' : 'full');
  return (
    <Column style={{ paddingBottom: SECTION_GAP }}>
      <Section
        title={day.date === today ? t`Today` : dateText}
        subtitle={formatDayTotals(i18n, formats, day, category)}
      >
        <ListGroup>
          <Column gap={4} style={{ paddingTop: 16, paddingBottom: 10 }}>
            <DayTimeline day={day} categories={[category]} />
            <DayTimelineAxis />
          </Column>
          {renderEntryRows(props).reverse()}
        </ListGroup>
      </Section>
    </Column>
  );
}

import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CourseLog } from '@/domain/contraception/doseSchedule';
import { listPackCells, type PackCell } from '@/domain/contraception/listPackCells';
import type { PackDay } from '@/domain/contraception/packSchedule';
import { DAYS_PER_WEEK, getRangeStartingOn, listDates } from '@/domain/dates/localDate';
import { useFormats } from '@/i18n/LocaleProvider';
import { Card } from '@/ui/Card';
import { ColumnLabels } from '@/ui/charts/ColumnLabels';
import { Row } from '@/ui/layout';
import { useIsCompact } from '@/ui/useIsCompact';

import { PictureCaption } from './PictureCaption';
import { PillCell } from './PillCell';
import { usePackDateTexts } from './usePackDateTexts';

export function PillPack({ log, packDay }: { log: CourseLog; packDay: PackDay }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { formatDate } = useFormats();
  const { breakDate, restartDate } = usePackDateTexts(packDay);
  const { packStartDate } = packDay;
  const firstWeekDates = listDates(getRangeStartingOn(packStartDate, DAYS_PER_WEEK));

  function openEntry({ date, event }: PackCell): void {
    navigation.navigate('ContraceptionEntry', { courseId: log.course.id, date, eventId: event?.id });
  }

  return (
    <Card tone="accent" gap={8} style={{ paddingHorizontal: isCompact ? 4 : 12 }}>
      <ColumnLabels variant="caption" labels={firstWeekDates.map((date) => formatDate(date, 'weekdayNarrow'))} />
      <Row isWrapping gap={0}>
        {listPackCells(log, packDay).map((cell) => (
          <View key={cell.date} style={{ width: '14.28%', paddingVertical: 1 }}>
            <PillCell
              cell={cell}
              text={cell.state === 'taken' ? null : String(cell.dayNumber)}
              isCurrent={cell.dayNumber === packDay.dayNumber}
              onPress={cell.dayNumber <= packDay.dayNumber || cell.event ? () => openEntry(cell) : undefined}
            />
          </View>
        ))}
      </Row>
      <PictureCaption
        parts={[packDay.breakDayCount > 0 && t`Break from ${breakDate}`, t`New pack on ${restartDate}`]}
      />
    </Card>
  );
}

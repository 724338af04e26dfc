import { useLingui } from '@lingui/react/macro';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactElement } from 'react';

import type { ContraceptionCourse } from '@/domain/contraception/contraception';
import { getDueTime, getZoneChangeGapMilliseconds } from '@/domain/contraception/doseTime';
import { MILLISECONDS_PER_HOUR } from '@/domain/dates/instant';
import { getDaysBetween, MILLISECONDS_PER_DAY } from '@/domain/dates/localDate';
import { formatDuration } from '@/i18n/formatDuration';
import { useFormats } from '@/i18n/LocaleProvider';
import { useTimeZone, useToday } from '@/services/TodayProvider';
import { useNow } from '@/services/useNow';
import { putRecord } from '@/storage/changes';
import { useRecord } from '@/storage/readHooks';
import { useDismissNotice } from '@/storage/useDismissNotice';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { Button, ButtonRow } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

const DISMISSAL_DAY_COUNT = 30;

/** After travel, offers to move the pill reminder to local time and shows the resulting gap. */
export function TimeZoneNotice({ course }: { course: ContraceptionCourse }): ReactElement | null {
  const { t, i18n } = useLingui();
  const { formatTime } = useFormats();
  const today = useToday();
  const timeZone = useTimeZone();
  const saveChanges = useSaveChanges();
  const dismissNotice = useDismissNotice();
  const noticeId = `pillTimeZone:${course.reminderTimeZone}:${timeZone}`;
  const dismissal = useRecord('noticeDismissals', noticeId);
  const gapMilliseconds = getZoneChangeGapMilliseconds(course, useNow(MILLISECONDS_PER_HOUR), timeZone);
  if (gapMilliseconds === null || (dismissal && getDaysBetween(dismissal.date, today) < DISMISSAL_DAY_COUNT)) {
    return null;
  }
  const currentTime = formatTime(getDueTime(course, today, timeZone));
  const usualTime = formatTime(course.reminderTime);
  const gap = formatDuration(i18n, gapMilliseconds);
  const sentences = [
    t`Your pill is now due at ${currentTime}, to keep 24 hours between pills. Moving it to ${usualTime} makes one gap of ${gap}.`,
    gapMilliseconds > MILLISECONDS_PER_DAY && t`A longer gap can count as a missed pill, so check your leaflet.`,
  ];

  async function moveReminder(): Promise<void> {
    await saveChanges([putRecord('contraceptionCourses', { ...course, reminderTimeZone: timeZone })], {
      undoMessage: t`Schedule moved`,
    });
  }

  return (
    <Notice icon={Plane} title={t`Your time zone changed`} message={sentences.filter(Boolean).join(' ')}>
      <ButtonRow>
        <Button label={t`Keep ${currentTime}`} size="small" onPress={() => dismissNotice(noticeId)} />
        <Button label={t`Move to ${usualTime}`} variant="outline" size="small" onPress={moveReminder} />
      </ButtonRow>
    </Notice>
  );
}

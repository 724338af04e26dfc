import type { ReactElement } from 'react';

import type { CourseLog } from '@/domain/contraception/doseSchedule';
import { getPackDay } from '@/domain/contraception/packSchedule';
import type { LocalDate } from '@/domain/dates/localDate';

import { DeviceTimeline } from './DeviceTimeline';
import { InjectionCountdown } from './InjectionCountdown';
import { PatchWeeks } from './PatchWeeks';
import { PillPack } from './PillPack';
import { RingDial } from './RingDial';

export function CoursePicture({ log, packDate }: { log: CourseLog; packDate: LocalDate }): ReactElement {
  const { course } = log;
  const packDay = getPackDay(course, packDate);
  if (course.method === 'injection') return <InjectionCountdown log={log} />;
  if (!packDay) return <DeviceTimeline course={course} />;
  if (course.method === 'patch') return <PatchWeeks log={log} packDay={packDay} />;
  if (course.method === 'ring') return <RingDial packDay={packDay} />;
  return <PillPack log={log} packDay={packDay} />;
}

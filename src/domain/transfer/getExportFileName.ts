import { APP_NAME } from '@/domain/appName';
import type { LocalDate } from '@/domain/dates/localDate';

export type ExportContent = 'dayLogs' | 'babyLogs';

const BASE_NAMES = {
  dayLogs: { discreet: 'notes', descriptive: `${APP_NAME.toLowerCase()}-day-logs` },
  babyLogs: { discreet: 'entries', descriptive: `${APP_NAME.toLowerCase()}-baby-logs` },
};

export function getExportFileName(content: ExportContent, date: LocalDate, isDiscreet: boolean): string {
  return `${BASE_NAMES[content][isDiscreet ? 'discreet' : 'descriptive']}-${date}.csv`;
}

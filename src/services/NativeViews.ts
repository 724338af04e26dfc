import type { EChartsOption } from 'echarts';
import type { ComponentType } from 'react';

import type { LocalTime } from '@/domain/dates/instant';
import type { LocalDate } from '@/domain/dates/localDate';

export type DatePickerValue =
  | { mode: 'date'; value: LocalDate; minimumDate?: LocalDate; maximumDate?: LocalDate }
  | { mode: 'time'; value: LocalTime };

export type DatePickerProps = DatePickerValue & {
  localeTag: string;
  is24HourClock: boolean;
  firstWeekdayIndex: number;
  isDark: boolean;
  accentColor: string;
  /** Receives a `LocalDate` or a `LocalTime`, according to `mode`. */
  onChange: (value: string) => void;
  onDismiss: () => void;
};

export interface DatePicker {
  /** A `dialog` opens on mount and reports one final value. An `inline` view reports every change. */
  presentation: 'inline' | 'dialog';
  View: ComponentType<DatePickerProps>;
}

/** Draws `option` without handling touches. */
export type ChartSurfaceProps = { option: EChartsOption; theme: object; width: number; height: number };

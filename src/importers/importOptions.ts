import type { LocalDate } from '@/domain/dates/localDate';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

export type ImportOptions = {
  today: LocalDate;
  /** The device's zone. Only Apple Health timestamps depend on it. */
  timeZone: string;
  password?: string;
  /** Applies only when no date in a CSV file determines the order. */
  dateOrder?: DateOrder;
  signal?: AbortSignal;
  /** Receives the fraction of the file or archive entry that has been read. */
  onProgress?: (fraction: number) => void;
};

import { DAYS_PER_WEEK } from '@/domain/dates/localDate';

export const ACTIVE_DAY_LIMITS = { minimum: 21, maximum: 365 };

export const BREAK_DAY_LIMITS = { minimum: 0, maximum: 7 };

export const INJECTION_INTERVAL_DAY_LIMITS = { minimum: 4 * DAYS_PER_WEEK, maximum: 14 * DAYS_PER_WEEK };

export const MAXIMUM_FUTURE_START_DAYS = 60;

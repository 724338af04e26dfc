import type { LocalDate } from '@/domain/dates/localDate';

import type { ContraceptionEvent, ContraceptionMethod } from './contraception';

export type DoseAction =
  | 'takePill'
  | 'takeBreakPill'
  | 'applyPatch'
  | 'changePatch'
  | 'removePatch'
  | 'insertRing'
  | 'removeRing'
  | 'getInjection'
  | 'checkDevice'
  | 'replaceDevice';

/** One scheduled action of a course, including those that administer nothing, such as a removal or a check. */
export type Dose = { action: DoseAction; date: LocalDate };

type LoggingRule = { eventType: ContraceptionEvent['type']; maximumEarlyDays: number };

/** Null for `replaceDevice`, which starts a new course instead of logging an event. */
export const LOGGING_RULES: Record<DoseAction, LoggingRule | null> = {
  takePill: { eventType: 'taken', maximumEarlyDays: 0 },
  takeBreakPill: { eventType: 'taken', maximumEarlyDays: 0 },
  // An earlier event is the replacement of a detached patch or an expelled ring, which keeps the schedule.
  applyPatch: { eventType: 'changed', maximumEarlyDays: 1 },
  changePatch: { eventType: 'changed', maximumEarlyDays: 1 },
  removePatch: { eventType: 'removed', maximumEarlyDays: 1 },
  insertRing: { eventType: 'inserted', maximumEarlyDays: 1 },
  removeRing: { eventType: 'removed', maximumEarlyDays: 1 },
  getInjection: { eventType: 'taken', maximumEarlyDays: 21 },
  checkDevice: { eventType: 'checked', maximumEarlyDays: 14 },
  replaceDevice: null,
};

type EventTypes = readonly [ContraceptionEvent['type'], ...ContraceptionEvent['type'][]];

/** The event types that the user can log. The first is the default, and the second is the default in a break. */
export const EVENT_TYPES_BY_METHOD: Record<ContraceptionMethod, EventTypes> = {
  pill: ['taken'],
  patch: ['changed', 'removed'],
  ring: ['inserted', 'removed'],
  injection: ['taken'],
  hormonalIud: ['checked'],
  copperIud: ['checked'],
  implant: ['checked'],
};

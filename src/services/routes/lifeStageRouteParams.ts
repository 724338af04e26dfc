import type { LocalDate } from '@/domain/dates/localDate';

export type LifeStageRouteParams = {
  ModeSwitch: undefined;
  /** Opens the chart of the cycle that starts on `cycleStartDate`, or of the current cycle. */
  Fertility: { cycleStartDate: LocalDate } | undefined;
  TemperatureEntry: undefined;
  OvulationTests: undefined;
  /** Edits the test of `date` when that day has one, and otherwise adds a test. */
  OvulationTestForm: { date: LocalDate } | undefined;
  ConceiveGuide: undefined;
};

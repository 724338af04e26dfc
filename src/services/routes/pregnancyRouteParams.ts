import type { LocalDate } from '@/domain/dates/localDate';
import type { Mode } from '@/domain/profile/profile';

export type PregnancyRouteParams = {
  /** Edits the ongoing pregnancy, or creates one when there is none. */
  PregnancySetup: undefined;
  EndPregnancy: { nextMode?: Mode } | undefined;
  WarningSigns: undefined;
  /** Opens at `weekNumber`, or at the current week. */
  PregnancyWeek: { weekNumber?: number } | undefined;
  Pregnancies: undefined;
  PastPregnancy: { pregnancyId: string };
  KickCounter: undefined;
  KickHistory: { pregnancyId: string };
  KickSession: { sessionId: string };
  ContractionTimer: undefined;
  ContractionHistory: { pregnancyId: string };
  Contraction: { contractionId: string };
  /** Without `pregnancyId`, shows the ongoing pregnancy. */
  Appointments: { pregnancyId?: string } | undefined;
  /** Without `appointmentId`, creates an appointment on `date`. */
  Appointment: { pregnancyId: string; appointmentId?: string; date?: LocalDate };
  BumpPhotos: { pregnancyId: string };
  BumpPhoto: { pregnancyId: string; photoId: string };
  BumpComparison: { pregnancyId: string };
};

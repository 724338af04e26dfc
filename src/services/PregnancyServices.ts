export type PregnancyServices = object;

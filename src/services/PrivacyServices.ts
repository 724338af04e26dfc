export type PrivacyServices = object;

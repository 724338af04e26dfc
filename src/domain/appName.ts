import appIdentity from './appIdentity.json';

/** Stored as JSON so that `app.config.ts` reads the same value. */
export const APP_NAME = appIdentity.name;

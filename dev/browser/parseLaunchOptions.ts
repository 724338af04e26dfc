import { z } from 'zod';

import { localTimeSchema } from '@/domain/dates/instant';
import { localDateSchema } from '@/domain/dates/localDate';
import { LANGUAGES } from '@/domain/profile/profile';

import { SCENARIO_NAMES } from '../scenarios/getScenario';

const launchOptionsSchema = z.object({
  scenario: z.enum(SCENARIO_NAMES).optional(),
  today: localDateSchema.optional(),
  time: localTimeSchema.default('09:41'),
  language: z.enum(LANGUAGES).optional(),
  premium: z.stringbool().optional(),
  database: z.enum(['keyMissing', 'corrupt', 'newerVersion']).optional(),
});

export type LaunchOptions = z.infer<typeof launchOptionsSchema>;

export function parseLaunchOptions(queryString: string): LaunchOptions {
  const result = launchOptionsSchema.safeParse(Object.fromEntries(new URLSearchParams(queryString)));
  if (!result.success) {
    throw new RangeError(`queryString ${queryString} is invalid:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

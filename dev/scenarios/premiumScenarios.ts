import { MILLISECONDS_PER_HOUR } from '@/domain/dates/instant';

import { addRegularCycles } from './cycleScenarios';
import { generateDayLogs } from './generateDayLogs';
import type { Scenario } from './scenario';

export const PREMIUM_SCENARIOS: Record<string, Scenario> = {
  'theme-trial': addRegularCycles(({ now }) => ({
    themeSettings: { themeId: 'sage' },
    themeTrials: { remainingMillisecondsByThemeId: { sage: 17.5 * MILLISECONDS_PER_HOUR, ocean: 0 }, checkedAt: now },
  })),
  'doctor-report': ({ today }) => ({
    entitlement: { isPremium: true },
    profile: { mode: 'conceive' },
    dayLogs: generateDayLogs({ today, cycleLengths: [28, 26, 31, 44, 27, 29], cycleDay: 20, detail: 'charting' }).map(
      (dayLog, index) => ({
        ...dayLog,
        ...(index % 70 === 42 && { flow: 'spotting' }),
        ...(index % 9 === 7 && { hadIntercourse: true }),
        ...(dayLog.date === today && { note: 'Ask about iron & B12.\n<script>alert("pain > 7")</script>' }),
      }),
    ),
  }),
};

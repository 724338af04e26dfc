import { I18nProvider } from '@lingui/react';
import { type PropsWithChildren, type ReactElement, useMemo, useState } from 'react';

import type { Profile } from '@/domain/profile/profile';
import { createRequiredContext } from '@/services/createRequiredContext';
import { useServices } from '@/services/ServicesContext';
import { useResumeEffect } from '@/services/useResumeEffect';

import { createFormats, type Formats } from './createFormats';
import { createI18n } from './createI18n';
import { selectLanguage } from './languages';
import { resolveRegionalPreferences } from './resolveRegionalPreferences';

const [FormatsContext, useFormats] = createRequiredContext<Formats>('FormatsContext');

export { useFormats };

/** Provides translations and formats for the overrides in `profile`, falling back to the device's settings. */
export function LocaleProvider({ profile, children }: PropsWithChildren<{ profile: Profile }>): ReactElement {
  const { deviceLocale } = useServices();
  const [device, setDevice] = useState(() => deviceLocale.getSettings());
  useResumeEffect(() => setDevice(deviceLocale.getSettings()));

  const language = profile.language ?? selectLanguage(device.languageCodes);
  const { regionCode } = device;
  const { temperatureUnit, volumeUnit, weightUnit, lengthUnit, hourCycle, firstWeekdayIndex } =
    resolveRegionalPreferences(profile, device);
  // Both values depend on primitives only, so an unrelated profile change does not re-render every text.
  const i18n = useMemo(() => createI18n(language, regionCode), [language, regionCode]);
  const formats = useMemo(() => {
    const units = { temperatureUnit, volumeUnit, weightUnit, lengthUnit };
    return createFormats({ language, regionCode, hourCycle, firstWeekdayIndex, ...units });
  }, [language, regionCode, temperatureUnit, volumeUnit, weightUnit, lengthUnit, hourCycle, firstWeekdayIndex]);

  return (
    <I18nProvider i18n={i18n}>
      <FormatsContext value={formats}>{children}</FormatsContext>
    </I18nProvider>
  );
}

import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { addDays, DAYS_PER_WEEK } from '@/domain/dates/localDate';
import { getWeekStart } from '@/domain/dates/months';
import { REGIONAL_FIELDS, type RegionalPreferences } from '@/domain/profile/profile';
import { UNIT_SYMBOLS } from '@/i18n/createNumberFormats';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { useProfile } from '@/storage/readHooks';
import { usePatchSettings } from '@/storage/usePatchSettings';
import { Button } from '@/ui/Button';
import { useOptionPicker } from '@/ui/dialogs/useOptionPicker';
import type { Option } from '@/ui/forms/option';
import { SegmentedControl } from '@/ui/forms/SegmentedControl';
import { Row } from '@/ui/layout';
import { ListGroup, useRowStyle } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/screen/Screen';
import { Text } from '@/ui/Text';

function createUnitOptions(...units: (keyof typeof UNIT_SYMBOLS)[]): Option<string>[] {
  return units.map((value) => ({ value, label: UNIT_SYMBOLS[value] }));
}

function PreferenceRow({
  title,
  field,
  options,
}: {
  title: string;
  field: keyof RegionalPreferences;
  options: Option<string | number>[];
}): ReactElement {
  const patchProfile = usePatchSettings('profile');
  const value = useFormats()[field];
  const rowStyle = useRowStyle();
  return (
    <Row isWrapping justify="space-between" style={rowStyle}>
      <Text variant="label">{title}</Text>
      <SegmentedControl
        isInline
        label={title}
        options={options}
        value={value}
        onChange={(newValue) => patchProfile({ [field]: newValue })}
      />
    </Row>
  );
}

function FirstWeekdayRow(): ReactElement {
  const { t } = useLingui();
  const { firstWeekdayIndex, formatDateTitle } = useFormats();
  const pickOption = useOptionPicker();
  const patchProfile = usePatchSettings('profile');
  const sunday = getWeekStart(useToday(), 0);
  const options = Array.from({ length: DAYS_PER_WEEK }, (_, value) => ({
    value,
    label: formatDateTitle(addDays(sunday, value), 'weekday'),
  }));

  async function pickWeekday(): Promise<void> {
    const weekdayIndex = await pickOption({ title: t`Week starts on`, options, value: firstWeekdayIndex });
    if (weekdayIndex !== undefined) {
      await patchProfile({ firstWeekdayIndex: weekdayIndex });
    }
  }
  return <ListRow title={t`Week starts on`} value={options[firstWeekdayIndex]?.label} onPress={pickWeekday} />;
}

export function RegionalSettingsScreen(): ReactElement {
  const { t } = useLingui();
  const profile = useProfile();
  const patchProfile = usePatchSettings('profile');
  return (
    <Screen title={t`Units and formats`}>
      <Text color="textMuted">{t`These follow your phone’s region until you change them.`}</Text>
      <ListGroup>
        <PreferenceRow
          title={t`Temperature`}
          field="temperatureUnit"
          options={createUnitOptions('celsius', 'fahrenheit')}
        />
        <PreferenceRow title={t`Volume`} field="volumeUnit" options={createUnitOptions('milliliter', 'fluidOunce')} />
        <PreferenceRow title={t`Weight`} field="weightUnit" options={createUnitOptions('kilogram', 'pound')} />
        <PreferenceRow title={t`Length`} field="lengthUnit" options={createUnitOptions('centimeter', 'inch')} />
      </ListGroup>
      <ListGroup>
        <PreferenceRow
          title={t`Clock`}
          field="hourCycle"
          options={[
            { value: 'h23', label: t`24 h` },
            { value: 'h12', label: t`12 h` },
          ]}
        />
        <FirstWeekdayRow />
      </ListGroup>
      {REGIONAL_FIELDS.some((field) => profile[field] !== undefined) && (
        <Button
          label={t`Follow my region again`}
          variant="soft"
          onPress={() => patchProfile(Object.fromEntries(REGIONAL_FIELDS.map((field) => [field, undefined])))}
        />
      )}
    </Screen>
  );
}

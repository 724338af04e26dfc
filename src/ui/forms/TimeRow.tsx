import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import type { LocalTime } from '@/domain/dates/instant';
import { useFormats } from '@/i18n/LocaleProvider';
import { useDateTimePicker } from '@/ui/dialogs/useDateTimePicker';
import { ListRow } from '@/ui/ListRow';

type TimeRowProps = { title: string; value: LocalTime; onChange: (time: LocalTime) => unknown };

/** A list row that opens the time picker. */
export function TimeRow({ title, value, onChange }: TimeRowProps): ReactElement {
  const { formatTime } = useFormats();
  const pickDateTime = useDateTimePicker();

  async function changeTime(): Promise<void> {
    const newTime = await pickDateTime(title, { mode: 'time', value });
    if (newTime !== undefined && newTime !== value) {
      onChange(newTime);
    }
  }

  return <ListRow icon={Clock} tone="neutral" title={title} value={formatTime(value)} onPress={changeTime} />;
}

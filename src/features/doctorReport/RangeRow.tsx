import { useLingui } from '@lingui/react/macro';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { type ReactElement, useState } from 'react';

import type { DateRange } from '@/domain/dates/localDate';
import { useFormats } from '@/i18n/LocaleProvider';
import { Button } from '@/ui/Button';
import { useDialog } from '@/ui/dialogs/useDialog';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/screen/Sheet';

import { RangeFields } from './RangeFields';

type RangeRowProps = { range: DateRange; onChange: (range: DateRange) => void };

/** A dialog receives no new props, so it keeps its own copy of the range and reports each change. */
function RangeSheet({ range: initialRange, onChange, onClose }: RangeRowProps & { onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const [range, setRange] = useState(initialRange);

  function changeRange(newRange: DateRange): void {
    setRange(newRange);
    onChange(newRange);
  }

  return (
    <Sheet title={t`Dates covered`}>
      <RangeFields range={range} onChange={changeRange} />
      <Button label={t`Done`} onPress={onClose} />
    </Sheet>
  );
}

export function RangeRow({ range, onChange }: RangeRowProps): ReactElement {
  const { t } = useLingui();
  const { formatDateRangeWithYears } = useFormats();
  const showDialog = useDialog();
  return (
    <ListRow
      icon={CalendarRange}
      tone="period"
      title={t`Dates covered`}
      subtitle={formatDateRangeWithYears(range)}
      onPress={() =>
        showDialog((closeDialog) => <RangeSheet range={range} onChange={onChange} onClose={closeDialog} />)
      }
    />
  );
}

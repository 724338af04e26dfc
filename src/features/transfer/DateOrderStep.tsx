import { useLingui } from '@lingui/react/macro';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';

import { useFormats } from '@/i18n/LocaleProvider';
import { DATE_ORDERS, type DateOrder } from '@/importers/importOptions';
import type { AmbiguousDate } from '@/importers/ImportRefusal';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ChoiceList } from '@/ui/forms/ChoiceList';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { ImportLayout } from './ImportLayout';

type DateOrderStepProps = { example: AmbiguousDate; onSubmit: (dateOrder: DateOrder) => void; onCancel: () => void };

export function DateOrderStep({ example, onSubmit, onCancel }: DateOrderStepProps): ReactElement {
  const { t } = useLingui();
  const { formatDate } = useFormats();
  const [dateOrder, setDateOrder] = useState<DateOrder>();
  const dateText = example.text;
  const title = t`Which date is ${dateText}?`;
  const descriptions = { dayFirst: t`Day first, then month`, monthFirst: t`Month first, then day` };
  useAnnouncement(title);
  return (
    <ImportLayout
      footer={
        <>
          <Button label={t`Continue`} isDisabled={!dateOrder} onPress={() => dateOrder && onSubmit(dateOrder)} />
          <Button label={t`Cancel`} variant="text" onPress={onCancel} />
        </>
      }
    >
      <EmptyState
        icon={CalendarDays}
        title={title}
        message={t`The dates in this file can be read in two ways. Your answer applies to all of them.`}
      >
        <ChoiceList
          label={title}
          options={DATE_ORDERS.map((value) => ({
            value,
            label: formatDate(example[value], 'longWithYear'),
            description: descriptions[value],
          }))}
          value={dateOrder}
          onChange={setDateOrder}
        />
      </EmptyState>
    </ImportLayout>
  );
}

import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';

import type { DeletionStep } from '@/services/DataDeletionContext';
import { Card } from '@/ui/Card';
import type { IconComponent } from '@/ui/Icon';
import { IconList } from '@/ui/IconList';

const STEP_ITEMS: Record<DeletionStep, { icon: IconComponent; label: MessageDescriptor }> = {
  database: { icon: NotebookPen, label: msg`Entries, photos, settings, your PIN and the encryption key` },
  calendar: { icon: CalendarDays, label: msg`The calendar that this app created` },
  reminders: { icon: Bell, label: msg`Reminders and notifications` },
  analyticsQueue: { icon: ChartNoAxesColumn, label: msg`Unsent usage statistics` },
  temporaryFiles: { icon: FileText, label: msg`Temporary files` },
};

export const DELETION_STEPS = Object.keys(STEP_ITEMS) as DeletionStep[];

type DeletionStepListProps = { title: string; steps?: DeletionStep[]; isCompleted?: boolean };

export function DeletionStepList({ title, steps = DELETION_STEPS, isCompleted }: DeletionStepListProps): ReactElement {
  const { i18n } = useLingui();
  const items = steps.map((step) => ({
    icon: isCompleted ? CircleCheck : STEP_ITEMS[step].icon,
    text: i18n._(STEP_ITEMS[step].label),
  }));
  return (
    <Card title={title}>
      <IconList tone={isCompleted ? 'fertile' : 'period'} items={items} />
    </Card>
  );
}

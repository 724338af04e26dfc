import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Droplets from 'lucide-react-native/icons/droplets';
import Milk from 'lucide-react-native/icons/milk';
import Moon from 'lucide-react-native/icons/moon';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';

import { type BabyLogs, buildBabyLogRows } from '@/domain/transfer/buildBabyLogRows';
import { buildDayLogRows } from '@/domain/transfer/buildDayLogRows';
import type { TransferredRecords } from '@/domain/transfer/importedHistory';
import { summarizeRecords } from '@/domain/transfer/summarizeRecords';
import { useServices } from '@/services/ServicesContext';
import { useToday } from '@/services/TodayProvider';
import { Card } from '@/ui/Card';

import { CategoryCounts } from './CategoryCounts';
import { CountList } from './CountList';
import { ExportButton } from './ExportButton';

export function DayLogExportCard({ records }: { records: TransferredRecords }): ReactElement {
  const { t } = useLingui();
  const today = useToday();
  const dayCount = records.dayLogs.length;
  return (
    <Card title={t`Day logs`} accessory={t`${plural(dayCount, { one: '# day', other: '# days' })}`}>
      <CategoryCounts summary={summarizeRecords(records, today)} />
      <ExportButton label={t`Export day logs`} content="dayLogs" buildRows={() => buildDayLogRows(records)} />
    </Card>
  );
}

export function BabyLogExportCard({ logs }: { logs: BabyLogs }): ReactElement {
  const { t } = useLingui();
  const { clock } = useServices();
  const items = [
    { name: t`Feeds`, count: logs.feeds.length, icon: Milk, tone: 'warning' },
    { name: t`Diapers`, count: logs.diapers.length, icon: Droplets, tone: 'fertile' },
    { name: t`Sleep`, count: logs.sleeps.length, icon: Moon, tone: 'accent' },
    { name: t`Growth`, count: logs.growthMeasurements.length, icon: Ruler, tone: 'period' },
  ] as const;
  return (
    <Card title={t`Baby logs`}>
      <CountList items={items} />
      <ExportButton
        label={t`Export baby logs`}
        content="babyLogs"
        buildRows={() => buildBabyLogRows(logs, clock.getTimeZone())}
      />
    </Card>
  );
}

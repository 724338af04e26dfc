import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { type BabyLogs, buildBabyLogRows } from '@/domain/transfer/buildBabyLogRows';
import { buildDayLogRows } from '@/domain/transfer/buildDayLogRows';
import type { TransferredRecords } from '@/domain/transfer/importedHistory';
import { summarizeRecords } from '@/domain/transfer/summarizeRecords';
import { useServices } from '@/services/ServicesContext';
import { useToday } from '@/services/TodayProvider';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout';

import { CategoryTags } from './CategoryTags';
import { CountTag } from './CountTag';
import { ExportButton } from './ExportButton';

export function DayLogExportCard({ records }: { records: TransferredRecords }): ReactElement {
  const { t } = useLingui();
  const today = useToday();
  const dayCount = records.dayLogs.length;
  return (
    <Card title={t`Day logs`} accessory={t`${plural(dayCount, { one: '# day', other: '# days' })}`}>
      <CategoryTags summary={summarizeRecords(records, today)} />
      <ExportButton label={t`Export day logs`} content="dayLogs" buildRows={() => buildDayLogRows(records)} />
    </Card>
  );
}

export function BabyLogExportCard({ logs }: { logs: BabyLogs }): ReactElement {
  const { t } = useLingui();
  const { clock } = useServices();
  const tags = [
    { name: t`Feeds`, count: logs.feeds.length, tone: 'period' },
    { name: t`Diapers`, count: logs.diapers.length, tone: 'fertile' },
    { name: t`Sleep`, count: logs.sleeps.length, tone: 'accent' },
    { name: t`Growth`, count: logs.growthMeasurements.length, tone: 'warning' },
  ] as const;
  return (
    <Card title={t`Baby logs`}>
      <Row isWrapping gap={6}>
        {tags.map(({ name, count, tone }) => (
          <CountTag key={name} name={name} count={count} tone={tone} />
        ))}
      </Row>
      <ExportButton
        label={t`Export baby logs`}
        content="babyLogs"
        buildRows={() => buildBabyLogRows(logs, clock.getTimeZone())}
      />
    </Card>
  );
}

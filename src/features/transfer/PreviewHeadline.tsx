import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import type { ImportFormat } from '@/domain/transfer/importedHistory';
import type { RecordSummary } from '@/domain/transfer/summarizeRecords';
import { useFormats } from '@/i18n/LocaleProvider';
import { Column } from '@/ui/layout';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { useIsCompact } from '@/ui/useIsCompact';

import { SOURCE_BY_FORMAT, SOURCE_GUIDES } from './importSources';

// A longer headline, such as the Italian one, does not fit on one line in the display size.
const MAXIMUM_DISPLAY_LENGTH = 12;

export function PreviewHeadline({ format, summary }: { format: ImportFormat; summary: RecordSummary }): ReactElement {
  const { t, i18n } = useLingui();
  const { formatDateRangeWithYears } = useFormats();
  const isCompact = useIsCompact();
  const periodCount = summary.periods.length;
  const headline = t`${plural(periodCount, { one: '# period', other: '# periods' })}`;
  useAnnouncement(headline);
  return (
    <Column align="center" gap={4} style={{ marginBottom: 6 }}>
      <Tag label={i18n._(SOURCE_GUIDES[SOURCE_BY_FORMAT[format]].name)} icon={FileText} />
      <Text
        variant={isCompact || headline.length > MAXIMUM_DISPLAY_LENGTH ? 'title' : 'display'}
        role="heading"
        align="center"
      >
        {headline}
      </Text>
      <Text color="textMuted" align="center">
        {formatDateRangeWithYears(summary.dateRange)}
      </Text>
    </Column>
  );
}

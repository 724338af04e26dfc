import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { joinLabels } from '@/i18n/joinLabels';
import type { RowCategory, RowComparison } from '@/storage/backup/compareRows';
import { Card } from '@/ui/Card';
import { FontScaleLimitContext } from '@/ui/FontScaleLimitContext';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';

const CATEGORY_LABELS: Record<RowCategory, MessageDescriptor> = {
  days: msg`Days logged`,
  contraception: msg`Birth control`,
  pregnancy: msg`Pregnancy`,
  baby: msg`Baby`,
  photos: msg`Photos`,
};

type ComparisonTableProps = { counts: RowComparison['counts']; hasCurrentColumn: boolean };

export function ComparisonTable({ counts, hasCurrentColumn }: ComparisonTableProps): ReactElement {
  const { t, i18n } = useLingui();
  const { colors } = useTheme();
  const currentColumn = { field: 'currentCount', title: t`Phone`, color: 'textMuted' } as const;
  const backupColumn = {
    field: 'backupCount',
    title: t({ message: 'Backup', context: 'column' }),
    color: 'accent',
  } as const;
  const columns = hasCurrentColumn ? [currentColumn, backupColumn] : [backupColumn];
  return (
    <FontScaleLimitContext value={COMPACT_FONT_SCALE}>
      <Card gap={10}>
        <Row aria-hidden gap={4}>
          <Text variant="captionStrong" color="textMuted" style={styles.label}>{t`Entries`}</Text>
          {columns.map(({ field, title, color }) => (
            <Text key={field} variant="captionStrong" color={color} align="right" style={styles.count}>
              {title}
            </Text>
          ))}
        </Row>
        {counts.map((row) => {
          const label = i18n._(CATEGORY_LABELS[row.category]);
          return (
            <Row
              key={row.category}
              accessible
              aria-label={joinLabels(label, ...columns.map(({ field, title }) => `${title} ${row[field]}`))}
              gap={4}
              style={[styles.row, { borderColor: colors.border }]}
            >
              <Text style={styles.label}>{label}</Text>
              {columns.map(({ field, color }) => (
                <Text key={field} variant="heading" color={color} align="right" style={styles.count}>
                  {row[field]}
                </Text>
              ))}
            </Row>
          );
        })}
      </Card>
    </FontScaleLimitContext>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, paddingTop: 10 },
  label: { flex: 1 },
  count: { minWidth: '23%', flexShrink: 0 },
});

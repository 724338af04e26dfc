import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { SkippedGroup, SkipReason } from '@/domain/transfer/importedHistory';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';

const REASON_LABELS: Record<SkipReason, MessageDescriptor> = {
  invalidDate: msg`Dates that can’t be read`,
  invalidValue: msg`Values that can’t be read or are out of range`,
  implausibleEndDate: msg`End dates too far from their start. The first day is kept.`,
  futureBleeding: msg`Bleeding after today, usually predictions`,
  extraValue: msg`A second mood or measurement on the same day`,
  truncatedText: msg`The ends of texts that are too long`,
  unsupportedType: msg`Entries that have no place in a day log`,
};

function SkippedRow({
  label,
  count,
  examples,
}: {
  label: string;
  count: number;
  examples: readonly string[];
}): ReactElement {
  const { i18n } = useLingui();
  return (
    <Row accessible align="flex-start">
      <Column gap={1} isFlexible style={{ marginTop: 3 }}>
        <Text>{label}</Text>
        {examples.length > 0 && (
          <Text variant="caption" color="textMuted" numberOfLines={6}>
            {examples.join(' · ')}
          </Text>
        )}
      </Column>
      <Tag label={count.toLocaleString(i18n.locale)} tone="neutral" />
    </Row>
  );
}

type SkippedCardProps = { groups: readonly SkippedGroup[]; ignoredColumnNames?: readonly string[] };

export function SkippedCard({ groups, ignoredColumnNames = [] }: SkippedCardProps): ReactElement | null {
  const { t, i18n } = useLingui();
  if (groups.length === 0 && ignoredColumnNames.length === 0) {
    return null;
  }
  return (
    <Card title={t`What is skipped`}>
      {groups.map(({ reason, count, examples }) => (
        <SkippedRow key={reason} label={i18n._(REASON_LABELS[reason])} count={count} examples={examples} />
      ))}
      {ignoredColumnNames.length > 0 && (
        <SkippedRow
          label={t`Columns that aren’t used`}
          count={ignoredColumnNames.length}
          examples={ignoredColumnNames}
        />
      )}
    </Card>
  );
}

import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import type { ImportedHistory } from '@/domain/transfer/importedHistory';
import { summarizeRecords } from '@/domain/transfer/summarizeRecords';
import { useToday } from '@/services/TodayProvider';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

import { CategoryCounts } from './CategoryCounts';
import { CompletionStep } from './CompletionStep';
import { ConflictNotice } from './ConflictNotice';
import { ImportLayout } from './ImportLayout';
import { PeriodTimeline } from './PeriodTimeline';
import { PreviewHeadline } from './PreviewHeadline';
import { SkippedCard } from './SkippedCard';
import { useImportCommit } from './useImportCommit';

export function PreviewStep({
  history,
  onPickFile,
}: {
  history: ImportedHistory;
  onPickFile: () => unknown;
}): ReactElement {
  const { t } = useLingui();
  const today = useToday();
  const { plan, isImported, isSaving, commitImport, undoImport } = useImportCommit(history);
  const summary = summarizeRecords(history, today);
  const dayCount = plan.changedDayCount;

  if (isImported) {
    return <CompletionStep dayCount={dayCount} periods={summary.periods} isUndoing={isSaving} onUndo={undoImport} />;
  }
  return (
    <ImportLayout
      glow="period"
      footer={
        <>
          {dayCount > 0 && (
            <Button
              label={t`${plural(dayCount, { one: 'Import # day', other: 'Import # days' })}`}
              isBusy={isSaving}
              onPress={commitImport}
            />
          )}
          <Button
            label={t`Choose another file`}
            variant={dayCount > 0 ? 'text' : 'soft'}
            isDisabled={isSaving}
            onPress={onPickFile}
          />
        </>
      }
    >
      <PreviewHeadline format={history.format} summary={summary} />
      {dayCount === 0 && (
        <Notice
          tone="fertile"
          icon={CircleCheck}
          title={t`Nothing new to import`}
          message={t`This file adds nothing to your log.`}
        />
      )}
      {plan.conflictDates.length > 0 && <ConflictNotice dates={plan.conflictDates} />}
      <PeriodTimeline periods={summary.periods} />
      <Card title={t`What is in the file`} accessory={t`Number of days`}>
        <CategoryCounts summary={summary} />
        {history.dayLogs.some(({ flow }) => flow === 'unspecified') && (
          <Text
            variant="caption"
            color="textMuted"
          >{t`Where the file doesn’t say how heavy a period day was, no amount is guessed.`}</Text>
        )}
      </Card>
      <SkippedCard groups={history.skippedGroups} ignoredColumnNames={history.ignoredColumnNames} />
    </ImportLayout>
  );
}

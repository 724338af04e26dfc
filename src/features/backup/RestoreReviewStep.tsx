import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { type Instant, toLocalDate } from '@/domain/dates/instant';
import { useFormats } from '@/i18n/LocaleProvider';
import { useTimeZone } from '@/services/TodayProvider';
import type { RowComparison } from '@/storage/backup/compareRows';
import { useDatabaseState } from '@/storage/StoreProvider';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { FieldError } from '@/ui/forms/FieldError';
import { Notice } from '@/ui/Notice';
import { OrphanedCalendarNotice } from '@/ui/OrphanedCalendarNotice';
import { Screen } from '@/ui/screen/Screen';
import { Text } from '@/ui/Text';
import type { PressHandler } from '@/ui/Touchable';

import { ComparisonTable } from './ComparisonTable';

type RestoreReviewStepProps = {
  createdAt: Instant;
  comparison: RowComparison;
  hasFailed: boolean;
  onConfirm: PressHandler;
};

export function RestoreReviewStep({
  createdAt,
  comparison,
  hasFailed,
  onConfirm,
}: RestoreReviewStepProps): ReactElement {
  const { t } = useLingui();
  const isReadable = useDatabaseState().unreadableReason === null;
  const date = useFormats().formatDate(toLocalDate(createdAt, useTimeZone()), 'longWithYear');
  const { counts, lostRowCount } = comparison;
  const isDestructive = lostRowCount > 0 || !isReadable;
  const warning = isReadable
    ? t`${plural(lostRowCount, {
        one: '# entry on this phone is missing or different in the backup, and will be lost.',
        other: '# entries on this phone are missing or different in the backup, and will be lost.',
      })}`
    : t`The data that can’t be opened will be replaced for good.`;
  return (
    <Screen
      title={t`Restore a backup`}
      footer={
        <>
          {hasFailed && (
            <FieldError
              message={t`The backup couldn’t be restored. Check that your phone’s storage isn’t full. Your data is unchanged.`}
            />
          )}
          <Button
            label={isDestructive ? t`Replace my data` : t`Restore this backup`}
            tone={isDestructive ? 'period' : 'accent'}
            onPress={onConfirm}
          />
        </>
      }
    >
      <EmptyState
        icon={CircleCheck}
        tone="fertile"
        title={t`Backup from ${date}`}
        message={t`The whole file was checked and is intact.`}
      />
      {isDestructive && <Notice tone="warning" icon={TriangleAlert} message={warning} />}
      <ComparisonTable counts={counts} hasCurrentColumn={isReadable} />
      {!isReadable && <OrphanedCalendarNotice />}
      <Text variant="caption" color="textMuted" align="center">
        {t`The backup replaces your entries and settings. It doesn’t include the app lock, calendar sync or Premium.`}
      </Text>
    </Screen>
  );
}

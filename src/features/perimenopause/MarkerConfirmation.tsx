import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { addDays } from '@/domain/dates/localDate';
import type { MarkerCount } from '@/domain/perimenopause/getMenopauseMarker';
import { useFormats } from '@/i18n/LocaleProvider';
import { patchSettings } from '@/storage/changes';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { Button, ButtonRow } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import { usePickBleedingDate } from './usePickBleedingDate';

export function MarkerConfirmation({ count }: { count: MarkerCount }): ReactElement {
  const { t } = useLingui();
  const { formatDate } = useFormats();
  const saveChanges = useSaveChanges();
  const pickBleedingDate = usePickBleedingDate();
  const date = formatDate(count.startDate, 'longWithYear');

  function confirmMarker(): Promise<boolean> {
    return saveChanges([patchSettings('profile', { menopauseMarkerDate: count.markerDate })], {
      undoMessage: t`12 months confirmed`,
    });
  }

  return (
    <Notice
      title={t`Has it been 12 months?`}
      message={t`No bleeding is logged since ${date}. Please confirm that there was none at all, not even spotting.`}
    >
      <ButtonRow>
        <Button label={t`There was none`} size="small" onPress={confirmMarker} />
        <Button
          label={t`Add bleeding`}
          variant="outline"
          size="small"
          onPress={() => pickBleedingDate(addDays(count.startDate, 1))}
        />
      </ButtonRow>
    </Notice>
  );
}

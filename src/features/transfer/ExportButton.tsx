import { useLingui } from '@lingui/react/macro';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import { type ExportContent, getExportFileName } from '@/domain/transfer/getExportFileName';
import { yieldToEventLoop } from '@/importers/scheduling';
import { useReauthentication } from '@/services/ReauthenticationContext';
import { useServices } from '@/services/ServicesContext';
import { shareTemporaryFile } from '@/services/shareTemporaryFile';
import { useToday } from '@/services/TodayProvider';
import { useProfile } from '@/storage/readHooks';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/FieldError';
import { useIsCompact } from '@/ui/useIsCompact';

import { formatCsv } from './formatCsv';

type ExportButtonProps = { label: string; content: ExportContent; buildRows: () => string[][] };

export function ExportButton({ label, content, buildRows }: ExportButtonProps): ReactElement {
  const { t } = useLingui();
  const services = useServices();
  const reauthenticate = useReauthentication();
  const isCompact = useIsCompact();
  const fileName = getExportFileName(content, useToday(), useProfile().isDiscreet);
  const [status, setStatus] = useState<'idle' | 'exporting' | 'failed'>('idle');

  async function exportFile(): Promise<void> {
    if (!(await reauthenticate())) {
      return;
    }
    setStatus('exporting');
    // The busy indicator is drawn before the rows are formatted.
    await yieldToEventLoop();
    try {
      const uri = await services.temporaryFiles.writeText(fileName, formatCsv(buildRows()));
      await shareTemporaryFile(services, { uri, mimeType: 'text/csv' });
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <>
      <Button label={label} icon={isCompact ? undefined : Share} isBusy={status === 'exporting'} onPress={exportFile} />
      {status === 'failed' && (
        <FieldError message={t`The file couldn’t be exported. Check that this phone has free space, then try again.`} />
      )}
    </>
  );
}

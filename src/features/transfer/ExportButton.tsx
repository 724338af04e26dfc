import { useLingui } from '@lingui/react/macro';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { type ExportContent, getExportFileName } from '@/domain/transfer/getExportFileName';
import type { SharedFile } from '@/services/FileSharer';
import { useServices } from '@/services/ServicesContext';
import { useToday } from '@/services/TodayProvider';
import { useFileExport } from '@/services/useFileExport';
import { yieldToEventLoop } from '@/services/yieldToEventLoop';
import { useProfile } from '@/storage/readHooks';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/forms/FieldError';
import { useIsCompact } from '@/ui/useIsCompact';

import { formatCsv } from './formatCsv';

type ExportButtonProps = { label: string; content: ExportContent; buildRows: () => string[][] };

export function ExportButton({ label, content, buildRows }: ExportButtonProps): ReactElement {
  const { t } = useLingui();
  const { temporaryFiles } = useServices();
  const isCompact = useIsCompact();
  const fileName = getExportFileName(content, useToday(), useProfile().isDiscreet);
  const { status, exportFile } = useFileExport();

  async function writeCsvFile(): Promise<SharedFile> {
    // The busy indicator is drawn before the rows are formatted.
    await yieldToEventLoop();
    return { uri: await temporaryFiles.writeText(fileName, formatCsv(buildRows())), mimeType: 'text/csv' };
  }

  return (
    <>
      <Button
        label={label}
        icon={isCompact ? undefined : Share}
        isBusy={status === 'inProgress'}
        onPress={() => exportFile(writeCsvFile)}
      />
      {status === 'failed' && (
        <FieldError message={t`The file couldn’t be exported. Check that this phone has free space, then try again.`} />
      )}
    </>
  );
}

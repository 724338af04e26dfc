import { useRef, useState } from 'react';

import type { SharedFile } from './FileSharer';
import { useReauthentication } from './ReauthenticationContext';
import { useServices } from './ServicesContext';
import { shareTemporaryFile } from './shareTemporaryFile';

type ExportState = { status: 'idle' | 'inProgress' } | { status: 'failed'; cause: unknown };

export type ExportStatus = ExportState['status'];

type CreateFile = () => Promise<SharedFile>;

type FileExport = { status: ExportStatus; exportFile: (createFile: CreateFile) => Promise<void> };

/** `exportFile` reauthenticates the user, then shares the temporary file that `createFile` writes. */
export function useFileExport(): FileExport {
  const services = useServices();
  const reauthenticateUser = useReauthentication();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  // The second tap of a double tap can arrive before `state` has been rendered.
  const isInProgressRef = useRef(false);

  async function exportFile(createFile: CreateFile): Promise<void> {
    if (isInProgressRef.current) {
      return;
    }
    isInProgressRef.current = true;
    setState({ status: 'inProgress' });
    try {
      if (await reauthenticateUser()) {
        await shareTemporaryFile(services, await createFile());
      }
      setState({ status: 'idle' });
    } catch (cause) {
      setState({ status: 'failed', cause });
    }
    isInProgressRef.current = false;
  }

  return { status: state.status, exportFile };
}

import { useEffect, useEffectEvent, useState } from 'react';

import type { ImportOptions } from '@/importers/importOptions';
import { type ImportResult, readImportFile } from '@/importers/readImportFile';
import type { PickedFile } from '@/services/FilePicker';
import { useServices } from '@/services/ServicesContext';
import { useToday } from '@/services/TodayProvider';

/** What the user has answered about the current file. */
type Answers = Pick<ImportOptions, 'password' | 'dateOrder'>;

type FileImportState = { status: 'idle' } | { status: 'picking' } | { status: 'reading' } | ImportResult;

type FileImport = {
  state: FileImportState;
  progressPercent: number;
  answers: Answers;
  pickFile: () => Promise<void>;
  /** Reads the same file again. */
  submitAnswers: (answers: Answers) => void;
  discardFile: () => void;
};

const ANSWERABLE_REASONS = ['passwordRequired', 'wrongPassword', 'ambiguousDateOrder'];

function toReadFailure(cause: unknown): ImportResult {
  return { status: 'refused', refusal: { reason: 'readFailed' }, cause };
}

export function useFileImport(): FileImport {
  const { filePicker, temporaryFiles, clock } = useServices();
  const today = useToday();
  const [state, setState] = useState<FileImportState>({ status: 'idle' });
  const [file, setFile] = useState<PickedFile | null>(null);
  const [answers, setAnswers] = useState<Answers>({});
  const [progressPercent, setProgressPercent] = useState(0);

  const readFile = useEffectEvent((pickedFile: PickedFile, options: Answers & { signal: AbortSignal }) =>
    readImportFile(pickedFile, {
      ...options,
      today,
      timeZone: clock.getTimeZone(),
      onProgress: (fraction) => setProgressPercent(Math.floor(fraction * 100)),
    }).catch(toReadFailure),
  );

  useEffect(() => {
    if (file === null) {
      return undefined;
    }
    const controller = new AbortController();
    void readFile(file, { ...answers, signal: controller.signal }).then((result) => {
      if (!controller.signal.aborted) {
        setState(result);
        setFile(result.status === 'refused' && ANSWERABLE_REASONS.includes(result.refusal.reason) ? file : null);
      }
    });
    return () => controller.abort();
  }, [file, answers]);

  // The picker's copy is not encrypted, so it is deleted as soon as no further read can need it.
  useEffect(() => (file ? () => void temporaryFiles.deleteFile(file.uri) : undefined), [file, temporaryFiles]);

  function selectFile(nextFile: PickedFile | null, nextAnswers: Answers = {}): void {
    setFile(nextFile);
    setAnswers(nextAnswers);
    setProgressPercent(0);
    setState({ status: nextFile ? 'reading' : 'idle' });
  }

  async function pickFile(): Promise<void> {
    setState({ status: 'picking' });
    try {
      selectFile(await filePicker.pickFile());
    } catch (cause) {
      setState(toReadFailure(cause));
    }
  }

  return {
    state,
    progressPercent,
    answers,
    pickFile,
    submitAnswers: (newAnswers) => selectFile(file, { ...answers, ...newAnswers }),
    discardFile: () => selectFile(null),
  };
}

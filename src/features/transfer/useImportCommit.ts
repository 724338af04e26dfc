import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import type { ImportedHistory } from '@/domain/transfer/importedHistory';
import { type ImportPlan, planImport, type RecordUpdate } from '@/domain/transfer/planImport';
import { useServices } from '@/services/ServicesContext';
import { useShowToast } from '@/services/ToastProvider';
import { yieldToEventLoop } from '@/services/yieldToEventLoop';
import { type Change, deleteRecord, putRecord } from '@/storage/changes';
import { useRecords } from '@/storage/readHooks';
import type { TableRecord } from '@/storage/tables';
import { useSaveChanges } from '@/storage/useSaveChanges';

type ImportTableId = 'dayLogs' | 'cycleAnnotations';
type CreateChange = (tableId: ImportTableId, update: RecordUpdate<TableRecord<ImportTableId>>) => Change;

type ImportCommit = {
  plan: ImportPlan;
  isImported: boolean;
  isSaving: boolean;
  commitImport: () => Promise<void>;
  undoImport: () => Promise<void>;
};

const createImportChange: CreateChange = (tableId, { record }) => putRecord(tableId, record);

const createUndoChange: CreateChange = (tableId, { record, previousRecord }) =>
  previousRecord ? putRecord(tableId, previousRecord) : deleteRecord(tableId, record.date);

export function useImportCommit(history: ImportedHistory): ImportCommit {
  const { t } = useLingui();
  const { haptics } = useServices();
  const saveChanges = useSaveChanges();
  const showToast = useShowToast();
  const dayLogs = useRecords('dayLogs');
  const cycleAnnotations = useRecords('cycleAnnotations');
  const [isImported, setIsImported] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  // Even a failed save changes the tables in memory, after which a new plan would be empty and could not be undone.
  const [submittedPlan, setSubmittedPlan] = useState<ImportPlan | null>(null);
  const plan = submittedPlan ?? planImport({ dayLogs, cycleAnnotations }, history);

  async function savePlan(createChange: CreateChange): Promise<boolean> {
    setIsSaving(true);
    // The busy indicator is drawn before thousands of rows are validated.
    await yieldToEventLoop();
    const isSaved = await saveChanges([
      ...plan.dayLogUpdates.map((update) => createChange('dayLogs', update)),
      ...plan.annotationUpdates.map((update) => createChange('cycleAnnotations', update)),
    ]);
    setIsSaving(false);
    return isSaved;
  }

  async function commitImport(): Promise<void> {
    setSubmittedPlan(plan);
    if (await savePlan(createImportChange)) {
      haptics.playEffect('success');
      setIsImported(true);
    }
  }

  async function undoImport(): Promise<void> {
    if (await savePlan(createUndoChange)) {
      showToast({ message: t`Import undone` });
      setIsImported(false);
      setSubmittedPlan(null);
    }
  }

  return { plan, isImported, isSaving, commitImport, undoImport };
}

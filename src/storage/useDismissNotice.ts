import { useToday } from '@/services/TodayProvider';

import { putRecord } from './changes';
import { useSaveChanges } from './useSaveChanges';

type DismissNotice = (noticeId: string, options?: { undoMessage?: string }) => Promise<boolean>;

export function useDismissNotice(): DismissNotice {
  const today = useToday();
  const saveChanges = useSaveChanges();
  return (noticeId, options) => saveChanges([putRecord('noticeDismissals', { id: noticeId, date: today })], options);
}

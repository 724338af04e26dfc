import type { ReactElement } from 'react';

import { useIsPremium } from '@/storage/readHooks';

import { LockedReport } from './LockedReport';
import { ReportForm } from './ReportForm';

export function DoctorReportScreen(): ReactElement {
  return useIsPremium() ? <ReportForm /> : <LockedReport />;
}

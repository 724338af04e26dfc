import { useRef, useState } from 'react';

import { APP_NAME } from '@/domain/appName';
import type { Report } from '@/domain/report/buildReport';
import { useReauthentication } from '@/services/ReauthenticationContext';
import { useServices } from '@/services/ServicesContext';
import { shareTemporaryFile } from '@/services/shareTemporaryFile';
import { useProfile } from '@/storage/readHooks';

import { getPageLayout } from './document/getPageLayout';
import { renderReportHtml } from './document/renderReportHtml';
import type { ReportLocale } from './document/reportLocale';
import { REPORT_TITLE } from './document/reportMessages';

type ExportStatus = 'idle' | 'inProgress' | 'failed';

type ReportExport = { status: ExportStatus; exportReport: (report: Report, locale: ReportLocale) => Promise<void> };

export function useReportExport(): ReportExport {
  const services = useServices();
  const reauthenticateUser = useReauthentication();
  const { isDiscreet } = useProfile();
  const [status, setStatus] = useState<ExportStatus>('idle');
  const isInProgressRef = useRef(false);

  async function sharePdf(report: Report, locale: ReportLocale): Promise<void> {
    const file = {
      baseName: `${isDiscreet ? APP_NAME : locale.i18n._(REPORT_TITLE)} ${report.createdDate}`,
      pageLayout: getPageLayout(locale.regionCode),
    };
    const pdfFile = await services.pdfExporter.exportPdf({ ...file, html: renderReportHtml(report, locale, file) });
    await shareTemporaryFile(services, pdfFile);
  }

  async function exportReport(report: Report, locale: ReportLocale): Promise<void> {
    if (isInProgressRef.current) {
      return;
    }
    isInProgressRef.current = true;
    setStatus('inProgress');
    try {
      if (await reauthenticateUser()) {
        await sharePdf(report, locale);
      }
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
    isInProgressRef.current = false;
  }

  return { status, exportReport };
}

import { APP_NAME } from '@/domain/appName';
import type { Report } from '@/domain/report/buildReport';
import { useServices } from '@/services/ServicesContext';
import { useFileExport, type ExportStatus } from '@/services/useFileExport';
import { useProfile } from '@/storage/readHooks';

import { getPageLayout } from './document/getPageLayout';
import { renderReportHtml } from './document/renderReportHtml';
import type { ReportLocale } from './document/reportLocale';
import { REPORT_TITLE } from './document/reportMessages';

type ReportExport = { status: ExportStatus; exportReport: (report: Report, locale: ReportLocale) => Promise<void> };

export function useReportExport(): ReportExport {
  const { pdfExporter } = useServices();
  const { isDiscreet } = useProfile();
  const { status, exportFile } = useFileExport();

  function exportReport(report: Report, locale: ReportLocale): Promise<void> {
    const file = {
      baseName: `${isDiscreet ? APP_NAME : locale.i18n._(REPORT_TITLE)} ${report.createdDate}`,
      pageLayout: getPageLayout(locale.regionCode),
    };
    return exportFile(() => pdfExporter.exportPdf({ ...file, html: renderReportHtml(report, locale, file) }));
  }

  return { status, exportReport };
}

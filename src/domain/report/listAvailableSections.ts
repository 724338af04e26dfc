import type { Report } from './buildReport';
import { hasTemperatures } from './listReportCycles';
import { REPORT_SECTIONS, type ReportSection } from './reportOptions';

/** The sections that have something to print, whether selected or not. */
export function listAvailableSections(report: Report): ReportSection[] {
  const hasContent: Record<ReportSection, boolean> = {
    cycles: report.cycles.length > 0,
    symptoms: report.symptoms.length > 0 || report.moods.length > 0,
    medication: report.medications.length > 0,
    temperatures: report.cycles.some(hasTemperatures),
    kickCounts: report.kickCounts.length > 0,
    growth: report.growth.length > 0,
    hotFlashes: report.hotFlashMonths.length > 0,
    pastPregnancies: report.pastPregnancies.length > 0,
    intercourse: report.intercourseDates.length > 0 || report.sexualSymptoms.length > 0,
    notes: report.notes.length > 0,
  };
  return REPORT_SECTIONS.filter((section) => hasContent[section]);
}

export function DoctorReportSettingsRow(): null {
  return null;
}

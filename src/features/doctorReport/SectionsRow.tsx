import { useLingui } from '@lingui/react/macro';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { type ReactElement, useState } from 'react';

import { buildReport, type Report } from '@/domain/report/buildReport';
import { listAvailableSections } from '@/domain/report/listAvailableSections';
import type { ReportSection } from '@/domain/report/reportOptions';
import { Button } from '@/ui/Button';
import { useDialog } from '@/ui/dialogs/useDialog';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/screen/Sheet';
import { Text } from '@/ui/Text';

import { SECTION_TITLES } from './document/reportMessages';
import { SectionSwitches } from './SectionSwitches';
import { useReportSource } from './useReportSource';

type SectionsRowProps = { report: Report; onChange: (sections: ReportSection[]) => void };

/** The report is rebuilt here, because adding past pregnancies can make further sections available. */
function SectionsSheet({ report, onChange, onClose }: SectionsRowProps & { onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const source = useReportSource();
  const [sections, setSections] = useState(report.sections);

  function changeSections(newSections: ReportSection[]): void {
    setSections(newSections);
    onChange(newSections);
  }

  return (
    <Sheet title={t`Details to add`}>
      <Text color="textMuted">{t`They follow the summary page. What is off stays out.`}</Text>
      <SectionSwitches report={buildReport(source, { range: report.range, sections })} onChange={changeSections} />
      <Button label={t`Done`} onPress={onClose} />
    </Sheet>
  );
}

export function SectionsRow({ report, onChange }: SectionsRowProps): ReactElement | null {
  const { t, i18n } = useLingui();
  const showDialog = useDialog();
  const availableSections = listAvailableSections(report);
  if (availableSections.length === 0) {
    return null;
  }
  const selectedTitles = availableSections
    .filter((section) => report.sections.includes(section))
    .map((section) => i18n._(SECTION_TITLES[section]));
  return (
    <ListRow
      icon={ListPlus}
      tone="fertile"
      title={t`Details to add`}
      subtitle={selectedTitles.length > 0 ? selectedTitles.join(' · ') : t`Only the summary page`}
      onPress={() =>
        showDialog((closeDialog) => <SectionsSheet report={report} onChange={onChange} onClose={closeDialog} />)
      }
    />
  );
}

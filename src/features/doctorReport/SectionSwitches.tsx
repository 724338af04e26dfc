import { useLingui } from '@lingui/react/macro';
import Activity from 'lucide-react-native/icons/activity';
import Archive from 'lucide-react-native/icons/archive';
import Baby from 'lucide-react-native/icons/baby';
import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pill from 'lucide-react-native/icons/pill';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';

import type { Report } from '@/domain/report/buildReport';
import { listAvailableSections } from '@/domain/report/listAvailableSections';
import type { ReportSection } from '@/domain/report/reportOptions';
import { SwitchRow } from '@/ui/forms/SwitchRow';
import { ListGroup } from '@/ui/ListGroup';
import type { RowContentProps } from '@/ui/ListRow';

import { SECTION_TITLES } from './document/reportMessages';

type SectionSwitchesProps = { report: Report; onChange: (sections: ReportSection[]) => void };

export function SectionSwitches({ report, onChange }: SectionSwitchesProps): ReactElement {
  const { t, i18n } = useLingui();
  const availableSections = listAvailableSections(report);
  const rows: Record<ReportSection, Omit<RowContentProps, 'title'>> = {
    cycles: { icon: Droplet, tone: 'period' },
    symptoms: { icon: Activity, tone: 'warning' },
    medication: { icon: Pill },
    temperatures: { icon: Thermometer, tone: 'fertile' },
    kickCounts: { icon: Footprints, tone: 'fertile' },
    growth: { icon: Baby, tone: 'fertile' },
    hotFlashes: { icon: Flame, tone: 'warning' },
    pastPregnancies: { icon: Archive, tone: 'neutral', subtitle: t`When they ended, and the days logged during them` },
    intercourse: { icon: Heart, tone: 'neutral', subtitle: t`Dates, pain during sex and sex drive` },
    notes: { icon: NotebookPen, tone: 'neutral', subtitle: t`Word for word` },
  };

  function toggleSection(section: ReportSection, isOn: boolean): void {
    onChange(isOn ? [...report.sections, section] : report.sections.filter((selected) => selected !== section));
  }

  return (
    <ListGroup>
      {availableSections.map((section) => (
        <SwitchRow
          key={section}
          {...rows[section]}
          title={i18n._(SECTION_TITLES[section])}
          isOn={report.sections.includes(section)}
          onChange={(isOn) => toggleSection(section, isOn)}
        />
      ))}
    </ListGroup>
  );
}

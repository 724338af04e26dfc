import type { ReactElement } from 'react';

import type { Mode } from '@/domain/profile/profile';
import { useProfile, useRecord } from '@/storage/readHooks';
import type { DraftFieldsProps } from '@/ui/dayLog/TemperatureFields';
import { DeferredContent } from '@/ui/DeferredContent';

import { IntercourseSection, MucusSection, TemperatureSection, TestsSection } from './fertilitySections';
import { FlowSection } from './FlowSection';
import { PainSection } from './PainSection';
import { SymptomsSection } from './SymptomsSection';
import { EnergySection, MoodSection, NoteSection, PerimenopauseSection } from './wellbeingSections';

// About as many as fill the viewport.
const INITIAL_SECTION_COUNT = 3;

/** In the default order. */
const SECTIONS = {
  flow: FlowSection,
  symptoms: SymptomsSection,
  pain: PainSection,
  mood: MoodSection,
  energy: EnergySection,
  perimenopause: PerimenopauseSection,
  mucus: MucusSection,
  temperature: TemperatureSection,
  tests: TestsSection,
  intercourse: IntercourseSection,
  note: NoteSection,
};

type SectionId = keyof typeof SECTIONS;

const LEADING_SECTIONS: Record<Mode, SectionId[]> = {
  cycle: [],
  conceive: ['temperature', 'tests', 'mucus', 'intercourse'],
  pregnancy: ['symptoms', 'mood', 'energy'],
  postpartum: ['flow', 'mood', 'energy'],
  perimenopause: ['perimenopause', 'symptoms', 'mood'],
};

export function DayLogSections({
  leadingSection,
  ...props
}: DraftFieldsProps & { leadingSection?: SectionId }): ReactElement {
  const { mode } = useProfile();
  const stored = useRecord('dayLogs', props.draft.date);
  const hasPerimenopauseValue =
    (stored?.hotFlashCount ?? stored?.sleepQuality ?? stored?.tookHormoneTherapy) !== undefined;
  const defaultIds = (Object.keys(SECTIONS) as SectionId[]).filter(
    (id) => id !== 'perimenopause' || hasPerimenopauseValue,
  );
  const sectionIds = new Set([...(leadingSection ? [leadingSection] : []), ...LEADING_SECTIONS[mode], ...defaultIds]);
  const sections = [...sectionIds].map((id) => {
    const SectionComponent = SECTIONS[id];
    return <SectionComponent key={id} {...props} />;
  });
  return (
    <>
      {sections.slice(0, INITIAL_SECTION_COUNT)}
      <DeferredContent>{sections.slice(INITIAL_SECTION_COUNT)}</DeferredContent>
    </>
  );
}

import { useLingui } from '@lingui/react/macro';

import { type FertilityOutlook, getFertilityStage } from '@/domain/conceive/fertilityStage';
import { getDayCountMessage } from '@/i18n/cycleLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';

type StageText = { lead: string; figure: string; detail: string };

/** The three lines that lead Home in conceive mode. */
export function useStageText({ ovulation, fertileWindow }: FertilityOutlook): StageText {
  const { t, i18n } = useLingui();
  const { formatDate, formatDateRange } = useFormats();
  const stage = getFertilityStage(ovulation.date, useToday());
  const date = formatDate(ovulation.date, 'short');
  const isConfirmed = ovulation.evidence === 'temperature';
  const detail = isConfirmed ? t`Ovulation confirmed around ${date}` : t`Ovulation estimated for ${date}`;
  switch (stage.type) {
    case 'beforeWindow':
      return {
        lead: t`Fertile window in`,
        figure: i18n._(getDayCountMessage(stage.daysUntilWindow)),
        detail: formatDateRange(fertileWindow),
      };
    case 'beforeBestDays':
      return { lead: t`Best days in`, figure: i18n._(getDayCountMessage(stage.daysUntilBestDays)), detail };
    case 'bestDay':
      return {
        lead: stage.isOvulationDay ? t`Your last best day` : t`One of your best days`,
        figure: t`Today`,
        detail,
      };
    case 'pastOvulation':
      return {
        lead: isConfirmed ? t`Past ovulation` : t`Likely past ovulation`,
        figure: i18n._(getDayCountMessage(stage.daysPastOvulation)),
        detail,
      };
  }
}

import { useLingui } from '@lingui/react/macro';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { APP_NAME } from '@/domain/appName';
import { useCurrentCourseLog } from '@/storage/contraceptionHooks';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/screen/Screen';
import { UnavailableScreen } from '@/ui/screen/UnavailableScreen';
import { StepList } from '@/ui/StepList';
import { Text } from '@/ui/Text';

import { MethodTitle } from './MethodTitle';
import { type AdviceCase, getMissedDoseAdvice } from './missedDoseAdvice';

function AdviceCard({ situation, steps, needsCondoms }: AdviceCase): ReactElement {
  const { i18n } = useLingui();
  return (
    <Card>
      <Text variant="heading" role="heading">
        {i18n._(situation)}
      </Text>
      <StepList tone={needsCondoms ? 'warning' : 'accent'} steps={steps.map((step) => ({ text: i18n._(step) }))} />
    </Card>
  );
}

export function MissedDoseHelpScreen(): ReactElement {
  const { t, i18n } = useLingui();
  const course = useCurrentCourseLog()?.course;
  if (!course) {
    return <UnavailableScreen />;
  }
  const { title, cases, leafletNote, urgentSigns } = getMissedDoseAdvice(course);
  return (
    <Screen title={t`What to do`} glow="warning">
      <MethodTitle method={course.method} overline={t`General guidance`} title={i18n._(title)} />
      {urgentSigns && (
        <Notice tone="period" icon={TriangleAlert} title={t`Get medical help now`} message={i18n._(urgentSigns)} />
      )}
      <Notice icon={BookOpenText} title={t`Your leaflet comes first`} message={i18n._(leafletNote)} />
      {cases.map((adviceCase) => (
        <AdviceCard key={adviceCase.situation.id} {...adviceCase} />
      ))}
      <Notice
        tone="warning"
        icon={LifeBuoy}
        title={t`Sex without a condom in the last 7 days?`}
        message={t`Ask a pharmacist or doctor about emergency contraception today, and say which method you use. Depending on the kind, it can be used up to 3 or 5 days after sex. Sooner is better.`}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t`${APP_NAME} can’t tell whether you are protected. If in doubt, use condoms and ask a pharmacist.`}
      </Text>
    </Screen>
  );
}

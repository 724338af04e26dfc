import { useLingui } from '@lingui/react/macro';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';

import { APP_NAME } from '@/domain/appName';
import { useCurrentCourseLog } from '@/storage/contraceptionHooks';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { PageTitle } from '@/ui/screen/PageTitle';
import { Screen } from '@/ui/screen/Screen';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';

import { type AdviceCase, getMissedDoseAdvice } from './missedDoseAdvice';
import { MethodArt } from './pictures/MethodArt';

function AdviceCard({ situation, steps }: AdviceCase): ReactElement {
  const { i18n } = useLingui();
  return (
    <Card title={i18n._(situation)} gap={10}>
      {steps.map((step, index) => (
        <Row key={step.id} align="flex-start" gap={10}>
          <Tag label={String(index + 1)} />
          <Text style={{ flex: 1, marginTop: 3 }}>{i18n._(step)}</Text>
        </Row>
      ))}
    </Card>
  );
}

export function MissedDoseHelpScreen(): ReactElement | null {
  const { t, i18n } = useLingui();
  const course = useCurrentCourseLog()?.course;
  if (!course) {
    return null;
  }
  const { title, cases, leafletNote } = getMissedDoseAdvice(course);
  return (
    <Screen title={t`What to do`} glow="warning">
      <Row>
        <Column isFlexible>
          <PageTitle overline={t`General guidance`} title={i18n._(title)} />
        </Column>
        <MethodArt method={course.method} size={56} />
      </Row>
      <Notice icon={BookOpenText} title={t`Your leaflet comes first`} message={i18n._(leafletNote)} />
      {cases.map((adviceCase) => (
        <AdviceCard key={adviceCase.situation.id} {...adviceCase} />
      ))}
      <Notice
        tone="warning"
        icon={LifeBuoy}
        title={t`Sex without a condom in the last 7 days?`}
        message={t`Ask a pharmacist or doctor about emergency contraception today, and say which method you use. It works for up to 5 days after sex, and sooner is better.`}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t`${APP_NAME} can’t tell whether you are protected. If in doubt, use condoms and ask a pharmacist.`}
      </Text>
    </Screen>
  );
}

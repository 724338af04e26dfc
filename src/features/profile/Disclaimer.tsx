import { useLingui } from '@lingui/react/macro';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';

import { APP_NAME } from '@/domain/appName';
import { Button } from '@/ui/Button';
import { IconEmblem } from '@/ui/illustrations/IconEmblem';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import type { OnboardingStepProps } from '@/ui/screen/OnboardingStepProps';
import { Screen } from '@/ui/screen/Screen';
import { Text } from '@/ui/Text';

function Disclaimer(): ReactElement {
  const { t } = useLingui();
  return (
    <>
      <IconEmblem icon={HeartHandshake} />
      <Text
        variant="title"
        role="heading"
        align="center"
        style={{ marginVertical: 8 }}
      >{t`What ${APP_NAME} can’t do`}</Text>
      <ListGroup>
        <ListRow
          icon={Stethoscope}
          title={t`It isn’t medical advice`}
          subtitle={t`It can’t diagnose anything. If something worries you, talk to a doctor, midwife or pharmacist.`}
        />
        <ListRow
          icon={ShieldAlert}
          tone="period"
          title={t`It isn’t birth control`}
          subtitle={t`Don’t use its predictions to avoid pregnancy. Pregnancy is possible on any day.`}
        />
        <ListRow
          icon={CalendarRange}
          tone="fertile"
          title={t`It can’t be certain`}
          subtitle={t`Predictions are estimates from what you log, so each one comes with its margin.`}
        />
      </ListGroup>
    </>
  );
}

export function DisclaimerOnboardingStep({ header, onContinue }: OnboardingStepProps): ReactElement {
  const { t } = useLingui();
  return (
    <Screen header={header} footer={<Button label={t`I understand`} onPress={onContinue} />}>
      <Disclaimer />
    </Screen>
  );
}

export function DisclaimerScreen(): ReactElement {
  const { t } = useLingui();
  return (
    <Screen title={t`Medical disclaimer`}>
      <Disclaimer />
    </Screen>
  );
}

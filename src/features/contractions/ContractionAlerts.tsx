import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import type { ContractionAnalysis, PatternAlert } from '@/domain/pregnancy/analyzeContractions';
import { discardDuration } from '@/domain/pregnancy/contraction';
import { type GestationalAge, isPreterm } from '@/domain/pregnancy/gestation';
import { putRecord } from '@/storage/changes';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { CallAlert } from '@/ui/pregnancy/CallAlert';
import { CallButton } from '@/ui/pregnancy/CallButton';

const PATTERN_MESSAGES: Record<PatternAlert, MessageDescriptor> = {
  regular: msg`For an hour, your contractions have come every 5 minutes or less and lasted a minute or more.`,
  preterm: msg`You’ve had 4 or more contractions within an hour, before 37 weeks.`,
  rapid: msg`You’ve had 6 or more contractions within 10 minutes.`,
};

type ContractionAlertsProps = { analysis: ContractionAnalysis; age: GestationalAge; phoneNumber: string | undefined };

export function ContractionAlerts({ analysis, age, phoneNumber }: ContractionAlertsProps): ReactElement | null {
  const { t, i18n } = useLingui();
  const saveChanges = useSaveChanges();
  const { patternAlert, prolongedContraction } = analysis;
  const message = [
    patternAlert && i18n._(PATTERN_MESSAGES[patternAlert]),
    prolongedContraction && t`A contraction has lasted over 2 minutes.`,
  ]
    .filter(Boolean)
    .join(' ');

  if (message !== '') {
    return (
      <CallAlert key={message} title={t`Call your maternity unit now`} message={message} phoneNumber={phoneNumber}>
        {prolongedContraction && (
          <Button
            label={t`I forgot to stop`}
            variant="outline"
            size="small"
            onPress={() =>
              saveChanges([putRecord('contractions', discardDuration(prolongedContraction))], {
                undoMessage: t`Saved without its length`,
              })
            }
          />
        )}
      </CallAlert>
    );
  }
  return isPreterm(age) ? (
    <Notice
      tone="warning"
      icon={Phone}
      title={t`Contractions before 37 weeks?`}
      message={t`Call your maternity unit now. Don’t wait to time them first.`}
    >
      <CallButton phoneNumber={phoneNumber} />
    </Notice>
  ) : null;
}

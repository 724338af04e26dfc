import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Phone from 'lucide-react-native/icons/phone';
import type { PropsWithChildren, ReactElement } from 'react';

import type { BleedingContext } from '@/domain/cycle/getBleedingContext';
import { Notice } from '@/ui/Notice';

const ADVICE: Record<BleedingContext, { title: MessageDescriptor; message: MessageDescriptor }> = {
  pregnancy: {
    title: msg`Call your midwife or maternity unit now`,
    message: msg`Any bleeding in pregnancy should be checked. If you soak a pad within an hour, have severe pain or feel faint, call emergency services.`,
  },
  postpartum: {
    title: msg`Bleeding after birth isn’t a period`,
    message: msg`If you soak a pad within an hour, pass large clots or feel faint, call emergency services now.`,
  },
  afterMenopause: {
    title: msg`See a doctor this week`,
    message: msg`Bleeding after 12 months without a period should be checked, even if it is slight.`,
  },
};

export function BleedingAdvice({ context, children }: PropsWithChildren<{ context: BleedingContext }>): ReactElement {
  const { i18n } = useLingui();
  return (
    <Notice tone="warning" icon={Phone} title={i18n._(ADVICE[context].title)} message={i18n._(ADVICE[context].message)}>
      {children}
    </Notice>
  );
}

import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import type { ContraceptionMethod } from '@/domain/contraception/contraception';
import type { Dose } from '@/domain/contraception/dose';
import { Button } from '@/ui/Button';

import { useLogDose } from './useLogDose';

type DoseButtonProps = { method: ContraceptionMethod; dose: Dose; size?: 'regular' | 'small' };

export function DoseButton({ method, dose, size }: DoseButtonProps): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const logDose = useLogDose();
  if (dose.action === 'replaceDevice') {
    return (
      <Button
        label={t`Log the replacement`}
        icon={RefreshCw}
        size={size}
        onPress={() => navigation.navigate('ContraceptionCourse', { method })}
      />
    );
  }
  const label = method === 'pill' ? t`Mark as taken` : t`Mark as done`;
  return <Button label={label} icon={Check} size={size} onPress={() => logDose(dose.date)} />;
}

import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';

import { isContraceptionExcluded } from '@/domain/modes/planModeSwitch';
import { useCurrentCourseLog } from '@/storage/contraceptionHooks';
import { useProfile } from '@/storage/readHooks';
import { ListRow } from '@/ui/ListRow';

import { formatCourseSummary } from './courseLabels';

/** In conceive and pregnancy modes, the row remains only while a method has not been stopped. */
export function ContraceptionSettingsRow(): ReactElement | null {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const course = useCurrentCourseLog()?.course;
  const { mode } = useProfile();
  if (!course && isContraceptionExcluded(mode)) {
    return null;
  }
  return (
    <ListRow
      icon={Pill}
      title={t`Birth control`}
      subtitle={course ? formatCourseSummary(i18n, course) : t`No method`}
      onPress={() => navigation.navigate('Contraception')}
    />
  );
}

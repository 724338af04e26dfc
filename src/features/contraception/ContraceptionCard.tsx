import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';

import type { CourseLog } from '@/domain/contraception/doseSchedule';
import { findUnloggedPreviousPill } from '@/domain/contraception/getDoseStatus';
import { useCurrentCourseLog } from '@/storage/contraceptionHooks';
import { useProfile } from '@/storage/readHooks';
import { Card } from '@/ui/Card';
import { CheckIndicator } from '@/ui/forms/CheckIndicator';
import { ListRow } from '@/ui/ListRow';

import { CardLink } from './CardLink';
import { DoseButton } from './DoseButton';
import { MethodRow } from './MethodRow';
import { useDoseSummary } from './useDoseSummary';

function DoseCard({ log }: { log: CourseLog }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { state, headline, detail, actionableDose, packDate } = useDoseSummary(log);
  const { id: courseId, method } = log.course;
  const unloggedPill = findUnloggedPreviousPill(log, packDate);
  return (
    <Card tone={state === 'overdue' ? 'warning' : undefined}>
      <MethodRow
        method={method}
        title={headline}
        subtitle={detail}
        trailing={state === 'done' ? <CheckIndicator isChecked /> : undefined}
        onPress={() => navigation.navigate('Contraception')}
      />
      {actionableDose && <DoseButton method={method} dose={actionableDose} size="small" />}
      {state === 'overdue' && (
        <CardLink
          label={t`What to do`}
          icon={LifeBuoy}
          color="warning"
          onPress={() => navigation.navigate('MissedDoseHelp')}
        />
      )}
      {unloggedPill && (
        <CardLink
          label={t`Previous pill not logged`}
          icon={Clock}
          color="warning"
          onPress={() => navigation.navigate('ContraceptionEntry', { courseId, date: unloggedPill.date })}
        />
      )}
    </Card>
  );
}

export function ContraceptionCard(): ReactElement | null {
  const { t } = useLingui();
  const navigation = useNavigation();
  const log = useCurrentCourseLog();
  const { mode } = useProfile();
  if (log) {
    return <DoseCard log={log} />;
  }
  return mode === 'postpartum' ? (
    <ListRow
      icon={Pill}
      title={t`Birth control`}
      subtitle={t`If you use a method, add it for reminders.`}
      onPress={() => navigation.navigate('Contraception')}
    />
  ) : null;
}

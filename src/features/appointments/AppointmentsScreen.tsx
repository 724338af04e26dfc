import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';

import { MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';
import { type Appointment, hasPregnancyEnded, type Pregnancy } from '@/domain/pregnancy/pregnancy';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useNow } from '@/services/useNow';
import { useOngoingPregnancy, usePregnancyEntries } from '@/storage/pregnancyHooks';
import { useRecord } from '@/storage/readHooks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { EntryList } from '@/ui/pregnancy/EntryList';
import { Screen } from '@/ui/screen/Screen';
import { UnavailableScreen } from '@/ui/screen/UnavailableScreen';

import { AppointmentCard } from './AppointmentCard';

export function AppointmentsScreen({ route }: ScreenProps<'Appointments'>): ReactElement {
  const ongoingPregnancy = useOngoingPregnancy();
  const pregnancy = useRecord('pregnancies', route.params?.pregnancyId ?? ongoingPregnancy?.id);
  return pregnancy ? <AppointmentList pregnancy={pregnancy} /> : <UnavailableScreen />;
}

function AppointmentList({ pregnancy }: { pregnancy: Pregnancy }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const now = useNow(MILLISECONDS_PER_MINUTE);
  const appointments = usePregnancyEntries('appointments', pregnancy.id);
  const isOngoing = !hasPregnancyEnded(pregnancy);

  function isUpcoming({ startsAt }: Appointment): boolean {
    return isOngoing && startsAt >= now;
  }

  return (
    <Screen
      title={t`Appointments`}
      isScrollable={false}
      footer={
        isOngoing && (
          <Button
            label={t`Add an appointment`}
            icon={Plus}
            onPress={() => navigation.navigate('Appointment', { pregnancyId: pregnancy.id })}
          />
        )
      }
    >
      <EntryList
        entries={[...appointments.filter(isUpcoming), ...appointments.filter((entry) => !isUpcoming(entry)).reverse()]}
        getSectionTitle={(entry) =>
          isUpcoming(entry)
            ? t({ message: 'Coming up', context: 'appointments' })
            : t({ message: 'Earlier', context: 'appointments' })
        }
        renderEntry={(entry) => (
          <AppointmentCard appointment={entry} pregnancy={pregnancy} isUpcoming={isUpcoming(entry)} />
        )}
        emptyState={
          <EmptyState
            icon={Stethoscope}
            title={t`No appointments yet`}
            message={t`Add checkups and scans, with a reminder and the questions you want to ask.`}
          />
        }
      />
    </Screen>
  );
}

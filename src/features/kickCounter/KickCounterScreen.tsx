import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Bed from 'lucide-react-native/icons/bed';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Info from 'lucide-react-native/icons/info';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactElement, useState } from 'react';

import { MILLISECONDS_PER_SECOND } from '@/domain/dates/instant';
import { getGestationalAge, getTrimester } from '@/domain/pregnancy/gestation';
import { findCurrentKickSession, getKickSessionState } from '@/domain/pregnancy/kickSession';
import type { Pregnancy } from '@/domain/pregnancy/pregnancy';
import { useToday } from '@/services/TodayProvider';
import { useNow } from '@/services/useNow';
import { useWakeLock } from '@/services/useWakeLock';
import { useOngoingPregnancy, usePregnancyEntries } from '@/storage/pregnancyHooks';
import { Card } from '@/ui/Card';
import { IconList } from '@/ui/IconList';
import { InlineAction } from '@/ui/InlineAction';
import { ListGroup } from '@/ui/ListGroup';
import { Notice } from '@/ui/Notice';
import { KickDurationCard } from '@/ui/pregnancy/KickDurationCard';
import { Screen } from '@/ui/screen/Screen';
import { UnavailableScreen } from '@/ui/screen/UnavailableScreen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { formatKickResult } from './formatKickResult';
import { KickAdviceAlert } from './KickAdviceAlert';
import { KickControls } from './KickControls';
import { KickNotificationOffer } from './KickNotificationOffer';
import { KickRing } from './KickRing';
import { KickSessionRow } from './KickSessionRow';

const RECENT_SESSION_COUNT = 3;

export function KickCounterScreen(): ReactElement {
  const pregnancy = useOngoingPregnancy();
  return pregnancy ? <KickCounter pregnancy={pregnancy} /> : <UnavailableScreen />;
}

function KickCounter({ pregnancy }: { pregnancy: Pregnancy }): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const now = useNow(MILLISECONDS_PER_SECOND);
  const sessions = usePregnancyEntries('kickSessions', pregnancy.id);
  const [dismissedSessionId, setDismissedSessionId] = useState<string>();
  const currentSession = findCurrentKickSession(sessions, now);
  const session = currentSession?.id === dismissedSessionId ? undefined : currentSession;
  const state = session && getKickSessionState(session, now);
  const recentSessions = sessions
    .filter((entry) => entry !== session)
    .slice(-RECENT_SESSION_COUNT)
    .reverse();
  useWakeLock(state?.status === 'running');

  return (
    <Screen
      title={t`Kick counter`}
      glow="fertile"
      footer={
        <KickControls pregnancyId={pregnancy.id} session={session} onReset={() => setDismissedSessionId(session?.id)} />
      }
    >
      <KickAdviceAlert pregnancy={pregnancy} />
      <Notice
        tone="warning"
        icon={Phone}
        message={t`Less movement than usual? Call your maternity unit now, whatever the count.`}
      />
      <KickRing kickCount={state?.kickCount ?? 0} elapsedMilliseconds={state?.elapsedMilliseconds ?? 0} />
      {state?.status === 'running' && <KickNotificationOffer />}
      {state?.status === 'completed' ? (
        <>
          <Text variant="heading" align="center" role="alert">
            {formatKickResult(i18n, state)}
          </Text>
          <Text
            color="textMuted"
            align="center"
          >{t`Saved. Counting at the same time each day shows what’s usual for your baby.`}</Text>
          <KickDurationCard sessions={sessions} isAdviceShown={false} />
        </>
      ) : (
        <KickInstructions pregnancy={pregnancy} />
      )}
      {recentSessions.length > 0 && (
        <Section
          title={t`Earlier counts`}
          accessory={
            <InlineAction
              label={t`Show all`}
              onPress={() => navigation.navigate('KickHistory', { pregnancyId: pregnancy.id })}
            />
          }
        >
          <ListGroup>
            {recentSessions.map((entry) => (
              <KickSessionRow
                key={entry.id}
                session={entry}
                now={now}
                onPress={() => navigation.navigate('KickSession', { sessionId: entry.id })}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}

function KickInstructions({ pregnancy }: { pregnancy: Pregnancy }): ReactElement {
  const { t } = useLingui();
  const trimester = getTrimester(getGestationalAge(pregnancy, useToday()));
  const instructions = [
    { icon: Bed, text: t`Lie on your left side. Kicks, rolls and flutters all count. Hiccups don’t.` },
    trimester < 3 && {
      icon: CalendarDays,
      text: t`Counting is meant for 28 weeks onward. Before then, call if you’re worried.`,
    },
    pregnancy.babyCount > 1 && {
      icon: Info,
      text: t`A count can’t tell which baby moved. Ask your care team what to watch for.`,
    },
  ];
  return (
    <Card>
      <IconList tone="fertile" items={instructions.filter((instruction) => instruction !== false)} />
    </Card>
  );
}

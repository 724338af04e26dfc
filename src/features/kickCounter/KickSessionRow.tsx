import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Footprints from 'lucide-react-native/icons/footprints';
import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import type { Instant } from '@/domain/dates/instant';
import { getKickSessionState, type KickSessionState } from '@/domain/pregnancy/kickSession';
import type { KickSession } from '@/domain/pregnancy/pregnancy';
import { joinLabels } from '@/i18n/joinLabels';
import { useInstantFormats } from '@/i18n/useInstantFormats';
import type { IconComponent } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import type { Tone } from '@/ui/theme/palette';
import type { PressHandler } from '@/ui/Touchable';

import { formatKickResult } from './formatKickResult';

const STATUS_STYLES: Record<
  KickSessionState['status'],
  { icon: IconComponent; tone: Tone; label?: MessageDescriptor }
> = {
  running: { icon: Timer, tone: 'fertile', label: msg`Counting now` },
  completed: { icon: Footprints, tone: 'fertile' },
  stopped: { icon: Pause, tone: 'neutral', label: msg`Stopped early` },
  timedOut: { icon: TriangleAlert, tone: 'period', label: msg`Advised to call` },
};

type KickSessionRowProps = { session: KickSession; now: Instant; onPress?: PressHandler };

export function KickSessionRow({ session, now, onPress }: KickSessionRowProps): ReactElement {
  const { i18n } = useLingui();
  const { formatDay, formatClockTime } = useInstantFormats();
  const state = getKickSessionState(session, now);
  const { icon, tone, label } = STATUS_STYLES[state.status];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={formatKickResult(i18n, state)}
      subtitle={
        joinLabels(formatDay(session.startedAt), formatClockTime(session.startedAt)) +
        (label ? ` · ${i18n._(label)}` : '')
      }
      onPress={onPress}
    />
  );
}

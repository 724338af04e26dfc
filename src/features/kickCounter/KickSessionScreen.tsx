import { useLingui } from '@lingui/react/macro';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Instant, MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';
import { getKickSessionState, removeKick } from '@/domain/pregnancy/kickSession';
import { useInstantFormats } from '@/i18n/useInstantFormats';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useNow } from '@/services/useNow';
import { deleteRecord, putRecord } from '@/storage/changes';
import { useRecord } from '@/storage/readHooks';
import { useSaveChanges } from '@/storage/useSaveChanges';
import { IconButton } from '@/ui/Button';
import { DeleteButton } from '@/ui/forms/DeleteButton';
import { ListGroup, useRowStyle } from '@/ui/ListGroup';
import { RowContent } from '@/ui/ListRow';
import { Screen } from '@/ui/screen/Screen';
import type { PressHandler } from '@/ui/Touchable';

import { KickRing } from './KickRing';
import { KickSessionRow } from './KickSessionRow';

export function KickSessionScreen({ route, navigation }: ScreenProps<'KickSession'>): ReactElement {
  const { t } = useLingui();
  const saveChanges = useSaveChanges();
  const now = useNow(MILLISECONDS_PER_MINUTE);
  const { sessionId } = route.params;
  const session = useRecord('kickSessions', sessionId);
  const state = session && getKickSessionState(session, now);

  function deleteSession(): Promise<boolean> {
    navigation.goBack();
    return saveChanges([deleteRecord('kickSessions', sessionId)], { undoMessage: t`Count deleted` });
  }

  return (
    <Screen title={t`Kick count`} glow="fertile">
      {state && <KickRing kickCount={state.kickCount} elapsedMilliseconds={state.elapsedMilliseconds} />}
      {session && <KickSessionRow session={session} now={now} />}
      {session && session.kickInstants.length > 0 && (
        <ListGroup>
          {session.kickInstants.map((instant, kickIndex) => (
            <KickRow
              key={kickIndex}
              kickNumber={kickIndex + 1}
              instant={instant}
              onRemove={() =>
                saveChanges([putRecord('kickSessions', removeKick(session, kickIndex))], {
                  undoMessage: t`Kick removed`,
                })
              }
            />
          ))}
        </ListGroup>
      )}
      {session && <DeleteButton label={t`Delete this count`} onPress={deleteSession} />}
    </Screen>
  );
}

type KickRowProps = { kickNumber: number; instant: Instant; onRemove: PressHandler };

function KickRow({ kickNumber, instant, onRemove }: KickRowProps): ReactElement {
  const { t } = useLingui();
  const { formatClockTime } = useInstantFormats();
  const rowStyle = useRowStyle();
  return (
    <View style={[rowStyle, { paddingVertical: 0, minHeight: 50 }]}>
      <RowContent title={t`Kick ${kickNumber}`} value={formatClockTime(instant)} />
      <IconButton label={t`Remove kick ${kickNumber}`} icon={CircleMinus} tone="period" onPress={onRemove} />
    </View>
  );
}

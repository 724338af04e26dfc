import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Footprints from 'lucide-react-native/icons/footprints';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { usePregnancyEntries } from '@/storage/pregnancyHooks';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

/** Links to the entries of a past pregnancy. A kind without entries has no row. */
export function PregnancyEntryRows({ pregnancyId }: { pregnancyId: string }): ReactElement | null {
  const { t } = useLingui();
  const navigation = useNavigation();
  const photoCount = usePregnancyEntries('bumpPhotos', pregnancyId).length;
  const appointmentCount = usePregnancyEntries('appointments', pregnancyId).length;
  const sessionCount = usePregnancyEntries('kickSessions', pregnancyId).length;
  const contractionCount = usePregnancyEntries('contractions', pregnancyId).length;
  const rows = [
    { routeName: 'BumpPhotos', title: t`Bump photos`, icon: Camera, tone: 'warning', entryCount: photoCount },
    {
      routeName: 'Appointments',
      title: t`Appointments`,
      icon: Stethoscope,
      tone: 'accent',
      entryCount: appointmentCount,
    },
    { routeName: 'KickHistory', title: t`Kick counts`, icon: Footprints, tone: 'fertile', entryCount: sessionCount },
    {
      routeName: 'ContractionHistory',
      title: t`Contractions`,
      icon: Timer,
      tone: 'period',
      entryCount: contractionCount,
    },
  ] as const;
  const visibleRows = rows.filter(({ entryCount }) => entryCount > 0);
  return visibleRows.length === 0 ? null : (
    <ListGroup>
      {visibleRows.map(({ routeName, entryCount, ...content }) => (
        <ListRow
          key={routeName}
          {...content}
          subtitle={t`${plural(entryCount, { one: '# entry', other: '# entries' })}`}
          onPress={() => navigation.navigate(routeName, { pregnancyId })}
        />
      ))}
    </ListGroup>
  );
}

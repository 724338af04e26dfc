import { useLingui } from '@lingui/react/macro';
import Camera from 'lucide-react-native/icons/camera';
import Footprints from 'lucide-react-native/icons/footprints';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Timer from 'lucide-react-native/icons/timer';

import { usePregnancyEntries } from '@/storage/pregnancyHooks';
import type { IconComponent } from '@/ui/Icon';
import type { Tone } from '@/ui/theme/palette';

type EntryCount = {
  routeName: 'BumpPhotos' | 'Appointments' | 'KickHistory' | 'ContractionHistory';
  title: string;
  icon: IconComponent;
  tone: Tone;
  entryCount: number;
};

/** The number of entries of each kind in a pregnancy. A kind without entries is omitted. */
export function useEntryCounts(pregnancyId: string): EntryCount[] {
  const { t } = useLingui();
  const photoCount = usePregnancyEntries('bumpPhotos', pregnancyId).length;
  const appointmentCount = usePregnancyEntries('appointments', pregnancyId).length;
  const sessionCount = usePregnancyEntries('kickSessions', pregnancyId).length;
  const contractionCount = usePregnancyEntries('contractions', pregnancyId).length;
  const entryCounts: EntryCount[] = [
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
  ];
  return entryCounts.filter(({ entryCount }) => entryCount > 0);
}

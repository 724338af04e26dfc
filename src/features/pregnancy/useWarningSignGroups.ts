import { useLingui } from '@lingui/react/macro';
import Activity from 'lucide-react-native/icons/activity';
import Bandage from 'lucide-react-native/icons/bandage';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Brain from 'lucide-react-native/icons/brain';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import Eye from 'lucide-react-native/icons/eye';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Grip from 'lucide-react-native/icons/grip';
import Hand from 'lucide-react-native/icons/hand';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Milk from 'lucide-react-native/icons/milk';
import Moon from 'lucide-react-native/icons/moon';
import Spline from 'lucide-react-native/icons/spline';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';

import { FEVER_MILLICELSIUS } from '@/domain/ovulation/findTemperatureRise';
import { hasBabyInFirstYear } from '@/domain/pregnancy/warningSigns';
import { fromMillicelsius } from '@/domain/units/temperature';
import { UNIT_SYMBOLS } from '@/i18n/createNumberFormats';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { useRecords } from '@/storage/readHooks';
import type { IconComponent } from '@/ui/Icon';
import type { Tone } from '@/ui/theme/palette';

const INFANT_LOW_TEMPERATURE_MILLICELSIUS = 36_000;

type WarningSignGroup = { title: string; tone: Tone; items: { icon: IconComponent; text: string }[] };

/** The most urgent group first. A baby is mentioned only in pregnancy, or when a baby under a year old has a profile. */
export function useWarningSignGroups(isPregnant: boolean): WarningSignGroup[] {
  const { t } = useLingui();
  const { formatNumber, temperatureUnit } = useFormats();
  const today = useToday();
  const hasInfant = hasBabyInFirstYear(useRecords('babies'), today);

  function formatThreshold(millicelsius: number): string {
    return `${formatNumber(fromMillicelsius(millicelsius, temperatureUnit), 1)}\u00A0${UNIT_SYMBOLS[temperatureUnit]}`;
  }

  const temperature = formatThreshold(FEVER_MILLICELSIUS);
  const lowTemperature = formatThreshold(INFANT_LOW_TEMPERATURE_MILLICELSIUS);
  const emergencySigns = [
    { icon: Droplets, text: t`Bleeding that soaks a pad within an hour, or large clots` },
    { icon: HeartPulse, text: t`Trouble breathing, chest pain or a racing heart` },
    { icon: Zap, text: t`Severe belly pain that doesn’t ease` },
    { icon: Activity, text: t`Fainting or a seizure` },
    isPregnant
      ? { icon: Spline, text: t`You can see or feel the umbilical cord in your vagina` }
      : { icon: Brain, text: t`Feeling very confused, or seeing or hearing things that others don’t` },
    { icon: CloudRain, text: t`Thoughts of harming yourself or someone else` },
  ];
  const pregnancySigns = [
    { icon: Footprints, text: t`Your baby’s movements slow down, change or stop` },
    { icon: Droplet, text: t`Any bleeding or leaking fluid` },
    { icon: Timer, text: t`Contractions, cramps or pelvic pressure before 37 weeks` },
    { icon: Hourglass, text: t`A contraction over 2 minutes, or 6 within 10 minutes` },
    { icon: TriangleAlert, text: t`A fall, a car accident or a blow to your belly` },
    { icon: Grip, text: t`Strong itching, especially on your palms or soles` },
  ];
  const recoverySigns = [
    { icon: Droplet, text: t`Bleeding that gets heavier, or discharge that smells bad` },
    { icon: Bandage, text: t`A wound or stitches that get more painful, turn red or leak` },
    { icon: Heart, text: t`A hot, red or painful area on a breast` },
  ];
  const generalSigns = [
    { icon: Zap, text: t`Pain on one side of your belly or at the tip of your shoulder` },
    { icon: Flame, text: t`Pain just below your ribs` },
    { icon: Eye, text: t`A bad headache that won’t go away, dizziness or changes in your sight` },
    { icon: Thermometer, text: t`A fever of ${temperature} or more` },
    { icon: Hand, text: t`A very swollen face or hands, or a painful, red or swollen leg` },
    { icon: BatteryLow, text: t`Vomiting that won’t stop, or overwhelming tiredness` },
  ];
  const infantGroups: WarningSignGroup[] = [
    {
      title: t`For your baby, call emergency services`,
      tone: 'period',
      items: [
        { icon: Wind, text: t`Struggling to breathe, or blue, pale or mottled skin` },
        { icon: Moon, text: t`Hard to wake, floppy, or having a seizure` },
        {
          icon: Thermometer,
          text: t`Under 3 months old with a fever of ${temperature} or more, or a temperature below ${lowTemperature}`,
        },
        { icon: Grip, text: t`A rash that doesn’t fade when you press a glass on it` },
      ],
    },
    {
      title: t`For your baby, call a doctor now`,
      tone: 'warning',
      items: [
        { icon: Milk, text: t`Feeding less than half as much as usual` },
        { icon: Droplet, text: t`No wet diaper for 8 hours` },
        { icon: TriangleAlert, text: t`Green vomit` },
        { icon: Eye, text: t`Yellow skin or eyes, especially on the first day` },
      ],
    },
  ];
  const groups: WarningSignGroup[] = [
    { title: t`Call emergency services`, tone: 'period', items: emergencySigns },
    {
      title: isPregnant ? t`Call your maternity unit now` : t`Call a doctor or midwife now`,
      tone: 'warning',
      items: [...(isPregnant ? pregnancySigns : recoverySigns), ...generalSigns],
    },
    ...(hasInfant ? infantGroups : []),
  ];
  return [...groups.filter(({ tone }) => tone === 'period'), ...groups.filter(({ tone }) => tone === 'warning')];
}

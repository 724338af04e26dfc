import Activity from 'lucide-react-native/icons/activity';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Bone from 'lucide-react-native/icons/bone';
import Brain from 'lucide-react-native/icons/brain';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoonRain from 'lucide-react-native/icons/cloud-moon-rain';
import Cookie from 'lucide-react-native/icons/cookie';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import Angry from 'lucide-react-native/icons/face-angry';
import Laugh from 'lucide-react-native/icons/face-grinning';
import Meh from 'lucide-react-native/icons/face-neutral';
import Frown from 'lucide-react-native/icons/face-slightly-frowning';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import Feather from 'lucide-react-native/icons/feather';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import HeartCrack from 'lucide-react-native/icons/heart-crack';
import HeartMinus from 'lucide-react-native/icons/heart-minus';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Orbit from 'lucide-react-native/icons/orbit';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Tag from 'lucide-react-native/icons/tag';
import Toilet from 'lucide-react-native/icons/toilet';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';

import type { Mood } from '@/domain/dayLog/dayLog';
import { type BuiltInSymptom, isBuiltInSymptom, type Symptom } from '@/domain/dayLog/symptoms';
import type { IconComponent } from '@/ui/Icon';

export const MOOD_ICONS: Record<Mood, IconComponent> = {
  happy: Laugh,
  calm: Smile,
  sensitive: Feather,
  irritable: Angry,
  anxious: Meh,
  stressed: Gauge,
  sad: Frown,
};

const SYMPTOM_ICONS: Record<BuiltInSymptom, IconComponent> = {
  cramps: Zap,
  headache: Brain,
  fatigue: BatteryLow,
  bloating: Wind,
  nausea: Waves,
  tenderBreasts: Heart,
  backache: PersonStanding,
  acne: ScanFace,
  cravings: Cookie,
  insomnia: MoonStar,
  migraine: CloudLightning,
  moodSwings: ArrowUpDown,
  ovulationPain: CircleDot,
  pelvicPain: Activity,
  dizziness: Orbit,
  constipation: Hourglass,
  diarrhea: Toilet,
  heartburn: Flame,
  swelling: Footprints,
  nightSweats: CloudMoonRain,
  brainFog: CloudFog,
  jointPain: Bone,
  vaginalDryness: DropletOff,
  palpitations: HeartPulse,
  lowLibido: HeartMinus,
  painfulSex: HeartCrack,
};

export function getSymptomIcon(symptom: Symptom): IconComponent {
  return isBuiltInSymptom(symptom) ? SYMPTOM_ICONS[symptom] : Tag;
}

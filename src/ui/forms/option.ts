import type { IconComponent } from '@/ui/Icon';
import type { Tone } from '@/ui/theme/palette';

/** One choice of a chip group, segmented control, choice list or option sheet. */
export type Option<Value> = {
  value: Value;
  label: string;
  spokenLabel?: string;
  description?: string;
  icon?: IconComponent;
  tone?: Tone;
};

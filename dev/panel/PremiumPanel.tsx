import type { PanelProps } from './controls';

export function PremiumPanel(_props: PanelProps): null {
  return null;
}

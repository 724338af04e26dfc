import type { PanelProps } from './controls';

export function PregnancyPanel(_props: PanelProps): null {
  return null;
}

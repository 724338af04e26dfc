import type { PanelProps } from './controls';

export function PrivacyPanel(_props: PanelProps): null {
  return null;
}

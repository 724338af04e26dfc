import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

export function formatOnOff(i18n: I18n, isOn: boolean): string {
  return i18n._(isOn ? msg`On` : msg`Off`);
}

import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { ContraceptionEvent, ContraceptionMethod } from '@/domain/contraception/contraception';
import type { DoseAction } from '@/domain/contraception/dose';

export const METHOD_LABELS: Record<ContraceptionMethod, MessageDescriptor> = {
  pill: msg`Pill`,
  patch: msg`Patch`,
  ring: msg`Ring`,
  injection: msg`Injection`,
  hormonalIud: msg`Hormonal IUD`,
  copperIud: msg`Copper IUD`,
  implant: msg`Implant`,
};

export const DOSE_ACTION_LABELS: Record<DoseAction, MessageDescriptor> = {
  takePill: msg`Take your pill`,
  takeBreakPill: msg`Take your inactive pill`,
  applyPatch: msg`Put on a new patch`,
  changePatch: msg`Change your patch`,
  removePatch: msg`Take off your patch`,
  insertRing: msg`Put in a new ring`,
  removeRing: msg`Take out your ring`,
  getInjection: msg`Your injection is due`,
  checkDevice: msg`Your checkup is due`,
  replaceDevice: msg`Replacement is due`,
};

export function getEventLabel(method: ContraceptionMethod, type: ContraceptionEvent['type']): MessageDescriptor {
  switch (method) {
    case 'pill':
      return msg`Pill taken`;
    case 'patch':
      return type === 'removed' ? msg`Patch taken off` : msg`New patch put on`;
    case 'ring':
      return type === 'removed' ? msg`Ring taken out` : msg`Ring put in`;
    case 'injection':
      return msg`Injection given`;
    default:
      return msg`Checkup done`;
  }
}

import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { IconComponent } from '@/ui/Icon';
import type { Tone } from '@/ui/theme/palette';

import type { PaymentAttempt } from './usePayment';

export type PaymentProblem = {
  icon: IconComponent;
  tone: Tone;
  title: MessageDescriptor;
  message: MessageDescriptor;
  /** The stage at which the attempt stopped, and its outcome in a few words. */
  stage: 'store' | 'purchase';
  stageStatus: MessageDescriptor;
  isRetryable: boolean;
};

/** The statuses that leave Premium locked and need an explanation. */
export const PAYMENT_PROBLEMS: Partial<Record<PaymentAttempt['status'], PaymentProblem>> = {
  pending: {
    icon: Hourglass,
    tone: 'accent',
    title: msg`Waiting for approval`,
    message: msg`The store hasn’t confirmed the payment yet. Premium turns on by itself when it does, so there’s no need to buy again.`,
    stage: 'purchase',
    stageStatus: msg({ message: 'Waiting', context: 'purchase' }),
    isRetryable: false,
  },
  refused: {
    icon: CreditCard,
    tone: 'period',
    title: msg`The payment didn’t go through`,
    message: msg`Check the payment method in your store account, then try again.`,
    stage: 'purchase',
    stageStatus: msg({ message: 'Declined', context: 'purchase' }),
    isRetryable: true,
  },
  offline: {
    icon: WifiOff,
    tone: 'warning',
    title: msg`Can’t reach the store`,
    message: msg`Buying or restoring needs an internet connection. After that, Premium works offline.`,
    stage: 'store',
    stageStatus: msg`No connection`,
    isRetryable: true,
  },
  unavailable: {
    icon: Store,
    tone: 'warning',
    title: msg`The store isn’t available`,
    message: msg`Check that you’re signed in to the store and that this phone allows purchases.`,
    stage: 'store',
    stageStatus: msg({ message: 'Not available', context: 'app store' }),
    isRetryable: true,
  },
  timedOut: {
    icon: Clock,
    tone: 'warning',
    title: msg`The store is taking too long`,
    message: msg`If a payment still goes through, Premium turns on by itself. You can’t be charged twice.`,
    stage: 'store',
    stageStatus: msg`No answer`,
    isRetryable: true,
  },
  notOwned: {
    icon: SearchX,
    tone: 'accent',
    title: msg`No purchase found`,
    message: msg`Sign in to the store with the account that bought Premium. A purchase counts only in the store where it was made.`,
    stage: 'purchase',
    stageStatus: msg({ message: 'Not found', context: 'purchase' }),
    isRetryable: true,
  },
};

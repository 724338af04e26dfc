import type { PhoneDialer } from '@/services/PhoneDialer';

export class FakePhoneDialer implements PhoneDialer {
  outcome: 'opened' | 'unavailable' = 'opened';
  readonly dialStrings: string[] = [];

  async dialNumber(dialString: string): Promise<'opened' | 'unavailable'> {
    this.dialStrings.push(dialString);
    return this.outcome;
  }
}

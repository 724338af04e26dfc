export interface PhoneDialer {
  /** Opens the system dialer. `unavailable` means that the device cannot place calls. */
  dialNumber(dialString: string): Promise<'opened' | 'unavailable'>;
}

import { useEffect, useState } from 'react';

import type { DeviceCredential } from '@/services/Authenticator';
import { useServices } from '@/services/ServicesContext';
import { useResumeEffect } from '@/services/useResumeEffect';

/** Null until the device has answered. It is read again on resume, after a possible visit to the system settings. */
export function useDeviceCredential(): DeviceCredential | null {
  const { authenticator } = useServices();
  const [credential, setCredential] = useState<DeviceCredential | null>(null);
  useEffect(() => void authenticator.getDeviceCredential().then(setCredential), [authenticator]);
  useResumeEffect(() => void authenticator.getDeviceCredential().then(setCredential));
  return credential;
}

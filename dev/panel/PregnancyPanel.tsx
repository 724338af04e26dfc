import type { ReactElement } from 'react';

import { PanelChoice, PanelList, type PanelProps, PanelSection } from './controls';

export function PregnancyPanel({ services: { photoPicker, phoneDialer, wakeLock } }: PanelProps): ReactElement {
  return (
    <PanelSection title="Photos, calls and wake lock">
      <PanelChoice
        label="Photo picker"
        options={['picked', 'cancelled', 'permissionDenied', 'cameraUnavailable', 'unreadable']}
        getValue={() => photoPicker.outcome}
        onChange={(outcome) => Object.assign(photoPicker, { outcome })}
      />
      <PanelChoice
        label="Dialer"
        options={['opened', 'unavailable']}
        getValue={() => phoneDialer.outcome}
        onChange={(outcome) => Object.assign(phoneDialer, { outcome })}
      />
      <PanelList
        getLines={() => [
          `Wake locks held: ${wakeLock.lockCount}`,
          ...phoneDialer.dialStrings.map((dialString) => `Dialed ${dialString}`),
        ]}
      />
    </PanelSection>
  );
}

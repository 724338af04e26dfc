import type { ReactElement } from 'react';

import { MILLISECONDS_PER_MINUTE } from '@/domain/dates/instant';

import { PanelChoice, PanelList, type PanelProps, PanelSection } from './controls';
import { SAMPLE_PIN } from '../scenarios/privacyScenarios';

export function PrivacyPanel({ services }: PanelProps): ReactElement {
  const { analytics, appLifecycle, appSwitcherCover, authenticator, clock } = services;

  function resumeAfterTwoMinutes(): void {
    appLifecycle.setState('background');
    clock.advanceTime(2 * MILLISECONDS_PER_MINUTE);
    appLifecycle.setState('active');
  }

  return (
    <>
      <PanelSection title="Lock">
        <PanelChoice
          label="Device credential"
          options={['biometrics', 'passcode', 'none']}
          getValue={() => authenticator.credential}
          onChange={(credential) => Object.assign(authenticator, { credential })}
        />
        <PanelChoice
          label="System prompt result"
          options={['authenticated', 'cancelled', 'failed', 'lockedOut', 'unavailable']}
          getValue={() => authenticator.result}
          onChange={(result) => Object.assign(authenticator, { result })}
        />
        <button onClick={resumeAfterTwoMinutes}>Background for 2 min</button>
        <PanelList
          getLines={() => [
            `System prompts shown: ${authenticator.prompts.length}`,
            `App switcher cover: ${appSwitcherCover.isEnabled ? 'on' : 'off'}`,
            `PIN of the pin-lock scenario: ${SAMPLE_PIN}`,
          ]}
        />
      </PanelSection>
      <PanelSection title="Analytics events">
        <PanelList
          getLines={() => [
            ...analytics.sentEvents.map((event) => `sent   ${Object.values(event).join(' ')}`),
            ...analytics.queuedEvents.map((event) => `queued ${Object.values(event).join(' ')}`),
          ]}
        />
      </PanelSection>
    </>
  );
}

import { clear } from 'idb-keyval';
import type { ReactElement } from 'react';

import { MILLISECONDS_PER_HOUR, MILLISECONDS_PER_MINUTE, toLocalDate, toLocalTime } from '@/domain/dates/instant';
import { MILLISECONDS_PER_DAY } from '@/domain/dates/localDate';
import { LANGUAGES } from '@/domain/profile/profile';

import { PanelChoice, PanelList, type PanelProps, PanelSection } from './controls';
import { PANEL_STYLE_SHEET } from './panelStyleSheet';
import { PregnancyPanel } from './PregnancyPanel';
import { PremiumPanel } from './PremiumPanel';
import { PrivacyPanel } from './PrivacyPanel';
import { ReminderPanel } from './ReminderPanel';
import { SCENARIO_NAMES } from '../scenarios/getScenario';

const CLOCK_STEPS = {
  '+2 min': 2 * MILLISECONDS_PER_MINUTE,
  '+1 hour': MILLISECONDS_PER_HOUR,
  '+1 day': MILLISECONDS_PER_DAY,
  '+7 days': 7 * MILLISECONDS_PER_DAY,
};

function setQueryParameter(name: string, value: string): void {
  const parameters = new URLSearchParams(location.search);
  if (value === '') {
    parameters.delete(name);
  } else {
    parameters.set(name, value);
  }
  location.search = parameters.toString();
}

function QueryChoice({ name, options }: { name: string; options: readonly string[] }): ReactElement {
  return (
    <PanelChoice
      label={name}
      options={['', ...options]}
      getValue={() => new URLSearchParams(location.search).get(name) ?? ''}
      onChange={(value) => setQueryParameter(name, value)}
    />
  );
}

export function ControlPanel({ services }: PanelProps): ReactElement {
  const { clock, appLifecycle, disk } = services;
  return (
    <aside>
      <style>{PANEL_STYLE_SHEET}</style>
      <PanelSection title="Launch options">
        <QueryChoice name="scenario" options={SCENARIO_NAMES} />
        <QueryChoice name="language" options={LANGUAGES} />
        <QueryChoice name="premium" options={['true', 'false']} />
        <QueryChoice name="database" options={['keyMissing', 'corrupt', 'newerVersion']} />
        <button onClick={() => void clear().then(() => location.reload())}>Reset stored data</button>
      </PanelSection>
      <PanelSection title="Device">
        <PanelList
          getLines={() => [
            `${toLocalDate(clock.now, clock.timeZone)} ${toLocalTime(clock.now, clock.timeZone)} ${clock.timeZone}`,
          ]}
        />
        {Object.entries(CLOCK_STEPS).map(([label, duration]) => (
          <button key={label} onClick={() => clock.advanceTime(duration)}>
            {label}
          </button>
        ))}
        <PanelChoice
          label="App state"
          options={['active', 'inactive', 'background']}
          getValue={() => appLifecycle.getState()}
          onChange={(state) => appLifecycle.setState(state)}
        />
        <PanelChoice
          label="Disk"
          options={['writable', 'full']}
          getValue={() => (disk.isFull ? 'full' : 'writable')}
          onChange={(state) => Object.assign(disk, { isFull: state === 'full' })}
        />
      </PanelSection>
      <PrivacyPanel services={services} />
      <ReminderPanel services={services} />
      <PregnancyPanel services={services} />
      <PremiumPanel services={services} />
    </aside>
  );
}

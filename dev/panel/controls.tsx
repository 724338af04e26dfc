import { type PropsWithChildren, type ReactElement, useSyncExternalStore } from 'react';

import type { FakeServices } from '../fakes/createFakeServices';

const POLL_INTERVAL_MILLISECONDS = 300;

export type PanelProps = { services: FakeServices };

function subscribeToPolling(listener: () => void): () => void {
  const intervalId = setInterval(listener, POLL_INTERVAL_MILLISECONDS);
  return () => clearInterval(intervalId);
}

export function PanelSection({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <fieldset
      style={{ display: 'flex', flexWrap: 'wrap', gap: 6, border: '1px solid #CDBFB8', borderRadius: 10, minWidth: 0 }}
    >
      <legend style={{ fontWeight: 600 }}>{title}</legend>
      {children}
    </fieldset>
  );
}

type PanelChoiceProps<Value> = {
  label: string;
  options: readonly Value[];
  getValue: () => Value;
  onChange: (value: Value) => unknown;
};

/** The fakes are plain mutable objects, so the panel polls `getValue`. */
export function PanelChoice<Value extends string>({
  label,
  options,
  getValue,
  onChange,
}: PanelChoiceProps<Value>): ReactElement {
  const value = useSyncExternalStore(subscribeToPolling, getValue);
  return (
    <label style={{ display: 'flex', justifyContent: 'space-between', width: '100%' }}>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function PanelList({ getLines }: { getLines: () => string[] }): ReactElement {
  const text = useSyncExternalStore(subscribeToPolling, () => getLines().join('\n'));
  return (
    <pre style={{ width: '100%', maxHeight: 140, overflow: 'auto', margin: 0, fontSize: 11 }}>{text || '(none)'}</pre>
  );
}

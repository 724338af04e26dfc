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
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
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
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {options.map((option) => (
          <option key={option} value={option}>
            {option || '(default)'}
          </option>
        ))}
      </select>
    </label>
  );
}

export function PanelList({ getLines }: { getLines: () => string[] }): ReactElement {
  const text = useSyncExternalStore(subscribeToPolling, () => getLines().join('\n'));
  return <pre>{text || '(none)'}</pre>;
}

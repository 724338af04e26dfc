import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { Pattern } from '@/domain/insights/findPatterns';
import { ListRow } from '@/ui/ListRow';
import type { PressHandler } from '@/ui/Touchable';

import { describeSubject } from './subjectLabels';

// `cycleCount` is from 3 to 12, which takes one grammatical form here in all seven languages.
function getEvidenceMessage({ window, matchingCycleCount: count, cycleCount }: Pattern): MessageDescriptor {
  if (window.firstOffset >= 0) {
    const dayRange = `${window.firstOffset + 1}–${window.lastOffset + 1}`;
    return msg`Logged on days ${dayRange} of your cycle, in ${count} of your last ${cycleCount} cycles.`;
  }
  const dayRange = `${-window.lastOffset}–${-window.firstOffset}`;
  return msg`Logged ${dayRange} days before your period, in ${count} of your last ${cycleCount} cycles.`;
}

type PatternRowProps = { pattern: Pattern; value?: string; onPress?: PressHandler };

export function PatternRow({ pattern, ...rowProps }: PatternRowProps): ReactElement {
  const { i18n } = useLingui();
  const { label, icon } = describeSubject(i18n, pattern.subject);
  return (
    <ListRow
      icon={icon}
      tone={pattern.window.firstOffset >= 0 ? 'period' : 'accent'}
      title={label}
      subtitle={i18n._(getEvidenceMessage(pattern))}
      {...rowProps}
    />
  );
}

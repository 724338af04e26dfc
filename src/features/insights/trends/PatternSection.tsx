import { useLingui } from '@lingui/react/macro';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useState } from 'react';

import { MINIMUM_PATTERN_CYCLE_COUNT } from '@/domain/insights/findPatterns';
import { Card } from '@/ui/Card';
import { InlineAction } from '@/ui/InlineAction';
import { Row } from '@/ui/layout';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow, RowContent } from '@/ui/ListRow';
import { ProgressBar } from '@/ui/ProgressBar';
import { Section } from '@/ui/Section';

import { useInsightCycles, usePatterns } from './insightHooks';
import { PatternRow } from './PatternRow';

const COLLAPSED_PATTERN_COUNT = 4;

function NoPatterns(): ReactElement {
  const { t } = useLingui();
  const cycleCount = useInsightCycles().length;
  if (cycleCount >= MINIMUM_PATTERN_CYCLE_COUNT) {
    return (
      <ListRow
        icon={Repeat}
        tone="neutral"
        title={t`No clear pattern`}
        subtitle={t`So far, nothing in your log follows your cycle more than chance would explain.`}
      />
    );
  }
  const title = t`${cycleCount} of ${MINIMUM_PATTERN_CYCLE_COUNT} cycles logged`;
  return (
    <Card>
      <Row>
        <RowContent
          icon={Repeat}
          title={title}
          subtitle={t`Log how you feel, on good days too. A pattern needs at least three completed cycles.`}
        />
      </Row>
      <ProgressBar label={title} fraction={cycleCount / MINIMUM_PATTERN_CYCLE_COUNT} />
    </Card>
  );
}

export function PatternSection(): ReactElement {
  const { t } = useLingui();
  const patterns = usePatterns();
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePatterns = isExpanded ? patterns : patterns.slice(0, COLLAPSED_PATTERN_COUNT);
  return (
    <Section
      title={t`Patterns`}
      accessory={
        visiblePatterns.length < patterns.length && (
          <InlineAction label={t`Show all`} onPress={() => setIsExpanded(true)} />
        )
      }
    >
      {patterns.length === 0 ? (
        <NoPatterns />
      ) : (
        <ListGroup>
          {visiblePatterns.map((pattern) => (
            <PatternRow key={pattern.subject} pattern={pattern} />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}

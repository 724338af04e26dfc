import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { measureWithNeighbors } from '@/domain/pregnancy/contraction';
import type { Contraction } from '@/domain/pregnancy/pregnancy';
import { formatTimer } from '@/i18n/formatDuration';
import { useInstantFormats } from '@/i18n/useInstantFormats';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';

import { ContractionTimeline } from './ContractionTimeline';

type ContractionPreviewProps = { draft: Contraction; contractions: readonly Contraction[] };

/** Shows `draft` between the adjacent contractions, so that the effect of an edit is visible before it is saved. */
export function ContractionPreview({ draft, contractions }: ContractionPreviewProps): ReactElement {
  const { t } = useLingui();
  const { formatClockTime } = useInstantFormats();
  const visibleContractions = measureWithNeighbors(draft, contractions);
  const intervalMilliseconds = visibleContractions.find(({ id }) => id === draft.id)?.intervalMilliseconds ?? null;
  const interval = formatTimer(intervalMilliseconds ?? 0);
  return (
    <Card gap={16}>
      <Row isWrapping justify="space-between">
        <Text variant="title">{formatClockTime(draft.startedAt)}</Text>
        {intervalMilliseconds !== null && <Tag tone="period" label={t`${interval} apart`} />}
      </Row>
      <ContractionTimeline contractions={visibleContractions} highlightedId={draft.id} height={84} />
    </Card>
  );
}

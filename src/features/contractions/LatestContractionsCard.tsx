import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { MILLISECONDS_PER_HOUR } from '@/domain/dates/instant';
import type { Contraction } from '@/domain/pregnancy/pregnancy';
import { useInstantFormats } from '@/i18n/useInstantFormats';
import { Card } from '@/ui/Card';

import { ContractionTimeline } from './ContractionTimeline';

/** Draws the hour up to the latest start, unless it holds only one. `contractions` must be newest first. */
export function LatestContractionsCard({
  contractions,
}: {
  contractions: readonly Contraction[];
}): ReactElement | null {
  const { t } = useLingui();
  const { formatDay } = useInstantFormats();
  const latestStartedAt = contractions[0]?.startedAt ?? 0;
  const latestContractions = contractions.filter(
    ({ startedAt }) => latestStartedAt - startedAt < MILLISECONDS_PER_HOUR,
  );
  const contractionCount = latestContractions.length;
  return contractionCount < 2 ? null : (
    <Card
      title={t`${plural(contractionCount, { one: '# contraction within an hour', other: '# contractions within an hour' })}`}
      subtitle={formatDay(latestStartedAt)}
    >
      <ContractionTimeline contractions={latestContractions} height={56} />
    </Card>
  );
}

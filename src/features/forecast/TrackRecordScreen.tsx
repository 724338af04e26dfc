import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';

import { buildTrackRecord } from '@/domain/trackRecord/buildTrackRecord';
import { type ForecastScore, scoreForecasts } from '@/domain/trackRecord/replayForecast';
import { getDayCountMessage, getMarginMessage } from '@/i18n/cycleLabels';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { useProfile } from '@/storage/readHooks';
import { AddPeriodDatesButton } from '@/ui/dayLog/AddPeriodDatesButton';
import { EmptyState } from '@/ui/EmptyState';
import { Column, Grid } from '@/ui/layout';
import { ListGroup } from '@/ui/ListGroup';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/screen/Screen';
import { Section } from '@/ui/Section';
import { StatTile } from '@/ui/StatTile';
import { Text } from '@/ui/Text';

import { TrackRecordRow } from './TrackRecordRow';

// Leaves space beside the widest margin for a start that fell outside it.
const SCALE_TO_MARGIN_RATIO = 1.5;

function ScoreSummary({ score }: { score: ForecastScore }): ReactElement {
  const { t, i18n } = useLingui();
  const { insideMarginCount: insideCount, forecastCount: cycleCount } = score;
  return (
    <>
      <Column gap={2} style={{ paddingVertical: 8 }}>
        <Text aria-hidden variant="display" align="center">{t`${insideCount} of ${cycleCount}`}</Text>
        <Text color="textMuted" align="center">
          {t({
            message: plural(cycleCount, {
              one: `Inside the margin in ${insideCount} of # cycle so far`,
              other: `Inside the margin in ${insideCount} of your last # cycles`,
            }),
          })}
        </Text>
      </Column>
      <Grid>
        <StatTile
          icon={Target}
          label={t({ message: 'Off by', comment: 'Labels the error of a prediction, in days.' })}
          value={i18n._(getDayCountMessage(Math.round(score.meanErrorDays * 10) / 10))}
          caption={t`On average`}
        />
        <StatTile
          icon={MoveHorizontal}
          tone="period"
          label={t`Margin`}
          value={i18n._(getMarginMessage(Math.round(score.meanMarginDays)))}
          caption={t`On average`}
        />
      </Grid>
    </>
  );
}

export function TrackRecordScreen(): ReactElement {
  const { t } = useLingui();
  const entries = buildTrackRecord(useCycleAnalysis().cycles, useProfile().usualCycleLengthDays);
  const score = scoreForecasts(entries);
  if (!score) {
    return (
      <Screen title={t`Track record`}>
        <EmptyState
          icon={Target}
          title={t`Nothing to check yet`}
          message={t`After one complete natural cycle, you’ll see how close the prediction was. Earlier periods you remember count too.`}
        >
          <AddPeriodDatesButton />
        </EmptyState>
      </Screen>
    );
  }
  const scaleDays = SCALE_TO_MARGIN_RATIO * Math.max(...entries.map(({ marginDays }) => marginDays));
  return (
    <Screen title={t`Track record`} glow="accent">
      <ScoreSummary score={score} />
      <Section
        title={t`Period by period`}
        subtitle={t`The line is the predicted day, the band is its margin, and the dot is the day your period started.`}
      >
        <ListGroup>
          {entries.map((entry) => (
            <TrackRecordRow key={entry.startDate} entry={entry} scaleDays={scaleDays} />
          ))}
        </ListGroup>
      </Section>
      <Notice
        tone="neutral"
        icon={Info}
        title={t`How this is checked`}
        message={t`Each prediction is made again from only the cycles before it, without ovulation signs. Misses count, except in cycles you left out. The margin aims for 8 in 10.`}
      />
    </Screen>
  );
}

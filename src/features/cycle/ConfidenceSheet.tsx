import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';

import type { ConfidenceReason } from '@/domain/cycle/cycleAnalysis';
import {
  CONFIDENCE_LABELS,
  getDayCountMessage,
  getMarginMessage,
  OVULATION_EVIDENCE_MESSAGES,
} from '@/i18n/cycleLabels';
import type { ScreenProps } from '@/services/routes/routeTypes';
import { useCycleAnalysis } from '@/storage/cycleHooks';
import { Card } from '@/ui/Card';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/screen/Sheet';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';

import { MarginChart } from './MarginChart';

const REASON_MESSAGES: Record<ConfidenceReason, MessageDescriptor> = {
  regularCycles: msg`Your last six cycles were close in length, so the next one probably will be too.`,
  fewCycles: msg`There are only a few cycles to go on. Confidence can reach medium after 3 completed cycles, and high after 6.`,
  variableCycles: msg`Your recent cycles differ in length, so the date is less certain and the margin is wider.`,
  longCycles: msg`Several of your recent cycles were longer than 60 days. Long cycles are hard to predict.`,
  hormones: msg`On hormonal birth control, these are withdrawal bleeds. They can be lighter, move or not come at all.`,
  recentInterruption: msg`Cycles can take time to settle after pregnancy or hormonal birth control. Confidence stays low until 3 new cycles are complete.`,
  staleLog: msg`No period has been logged for a long time, so the prediction is out of date.`,
};

export function ConfidenceSheet({ navigation }: ScreenProps<'Confidence'>): ReactElement {
  const { t, i18n } = useLingui();
  const analysis = useCycleAnalysis();
  const [prediction] = analysis.predictions;
  const evidence = prediction?.ovulation?.evidence;
  return (
    <Sheet title={i18n._(CONFIDENCE_LABELS[analysis.confidence])}>
      <Text>{i18n._(REASON_MESSAGES[analysis.confidenceReason])}</Text>
      {prediction && !analysis.hormonalCourse && (
        <>
          <Card
            title={t`Margin`}
            accessory={<Tag tone="period" label={i18n._(getMarginMessage(prediction.marginDays))} />}
            gap={8}
          >
            <MarginChart prediction={prediction} />
            <Text variant="caption" align="center">
              {prediction.isRoughGuess
                ? t`With a margin this wide, the date is a rough guess.`
                : t`About 8 in 10 periods start inside the margin.`}
            </Text>
          </Card>
          <ListGroup>
            <ListRow title={t`Cycles counted`} value={String(analysis.eligibleCycleCount)} />
            <ListRow title={t`Usual cycle`} value={i18n._(getDayCountMessage(Math.round(analysis.usualLengthDays)))} />
            {evidence && evidence !== 'calendar' && (
              <ListRow
                title={t`From ovulation to period`}
                value={i18n._(getDayCountMessage(analysis.lutealLengthDays))}
                subtitle={i18n._(OVULATION_EVIDENCE_MESSAGES[evidence])}
              />
            )}
          </ListGroup>
        </>
      )}
      <ListRow
        icon={Target}
        title={t`Track record`}
        subtitle={t`How predictions did on your past cycles`}
        onPress={() => navigation.replace('TrackRecord')}
      />
    </Sheet>
  );
}

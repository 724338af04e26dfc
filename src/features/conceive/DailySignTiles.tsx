import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import TestTube from 'lucide-react-native/icons/test-tube-diagonal';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';

import { TEST_RESULT_LABELS } from '@/i18n/dayLogLabels';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/TodayProvider';
import { useRecord } from '@/storage/readHooks';
import { useCardStyle } from '@/ui/Card';
import { Icon, type IconComponent, IconTile } from '@/ui/Icon';
import { Grid, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import type { Tone } from '@/ui/theme/palette';
import { Touchable } from '@/ui/Touchable';

type SignTileProps = { label: string; value: string | undefined; icon: IconComponent; tone: Tone; onPress: () => void };

function SignTile({ label, value, icon, tone, onPress }: SignTileProps): ReactElement {
  const { t } = useLingui();
  const cardStyle = useCardStyle();
  const valueText = value ?? t`Add for today`;
  return (
    <Touchable label={joinLabels(label, valueText)} onPress={onPress} style={[cardStyle, { flexGrow: 1 }]}>
      <Row justify="space-between" style={{ marginBottom: 10 }}>
        <IconTile icon={icon} tone={tone} size={36} />
        <Icon icon={value === undefined ? Plus : Pencil} size={18} color="textMuted" />
      </Row>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="label" color={value === undefined ? 'accent' : 'text'}>
        {valueText}
      </Text>
    </Touchable>
  );
}

/** Today's temperature and ovulation test, each one tap from its form. */
export function DailySignTiles(): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const { formatTemperature } = useFormats();
  const today = useToday();
  const dayLog = useRecord('dayLogs', today);
  const millicelsius = dayLog?.temperatureMillicelsius;
  return (
    <Grid>
      <SignTile
        label={t`Temperature`}
        value={millicelsius === undefined ? undefined : formatTemperature(millicelsius)}
        icon={Thermometer}
        tone="accent"
        onPress={() => navigation.navigate('TemperatureEntry')}
      />
      <SignTile
        label={t`Ovulation test`}
        value={dayLog?.ovulationTest && i18n._(TEST_RESULT_LABELS[dayLog.ovulationTest])}
        icon={TestTube}
        tone="fertile"
        onPress={() => navigation.navigate('OvulationTestForm', { date: today })}
      />
    </Grid>
  );
}

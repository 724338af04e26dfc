import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { formatOnOff } from '@/i18n/formatOnOff';
import { joinLabels } from '@/i18n/joinLabels';
import { useProfile, useSettings } from '@/storage/readHooks';
import { useCardStyle } from '@/ui/Card';
import { Icon, type IconComponent, IconTile } from '@/ui/Icon';
import { Column, Grid, Row } from '@/ui/layout';
import { Subtitle } from '@/ui/Subtitle';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

type OutgoingDataTileProps = {
  icon: IconComponent;
  title: string;
  description: string;
  status: string;
  isReadableByOthers: boolean;
  routeName: 'Backup' | 'Export' | 'CalendarSync' | 'DiscreetMode';
};

function OutgoingDataTile(props: OutgoingDataTileProps): ReactElement {
  const { icon, title, description, status, isReadableByOthers, routeName } = props;
  const navigation = useNavigation();
  const cardStyle = useCardStyle();
  const tone = isReadableByOthers ? 'warning' : 'fertile';
  return (
    <Touchable
      label={joinLabels(title, status, description)}
      onPress={() => navigation.navigate(routeName)}
      style={[cardStyle, { flexGrow: 1, gap: 10, paddingRight: 8 }]}
    >
      <Row justify="space-between">
        <IconTile icon={icon} tone={tone} size={40} />
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Row>
      <Column gap={2} style={{ flexGrow: 1 }}>
        <Text variant="label">{title}</Text>
        <Subtitle text={description} />
      </Column>
      <Row>
        <Tag label={status} tone={tone} />
      </Row>
    </Touchable>
  );
}

/** Each way in which logged data can leave the app, and whether others can currently read it. */
export function OutgoingDataGrid(): ReactElement {
  const { t, i18n } = useLingui();
  const { isDiscreet } = useProfile();
  const isSyncEnabled = useSettings('calendarLink').isEnabled;
  return (
    <Grid minimumItemWidth={150}>
      <OutgoingDataTile
        icon={Archive}
        title={t`Backups`}
        description={t`Only your passphrase opens them`}
        status={t`Encrypted`}
        isReadableByOthers={false}
        routeName="Backup"
      />
      <OutgoingDataTile
        icon={FileText}
        title={t`Exports and reports`}
        description={t`Anyone with the file can read it`}
        status={t`Not encrypted`}
        isReadableByOthers
        routeName="Export"
      />
      <OutgoingDataTile
        icon={CalendarDays}
        title={t`Calendar sync`}
        description={t`Calendar apps can see your predicted dates`}
        status={formatOnOff(i18n, isSyncEnabled)}
        isReadableByOthers={isSyncEnabled}
        routeName="CalendarSync"
      />
      <OutgoingDataTile
        icon={Bell}
        title={t`Reminders`}
        description={t`Shown on your lock screen or watch`}
        status={isDiscreet ? t`Neutral words` : t`Full details`}
        isReadableByOthers={!isDiscreet}
        routeName="DiscreetMode"
      />
    </Grid>
  );
}

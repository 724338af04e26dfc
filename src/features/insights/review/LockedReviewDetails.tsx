import { useLingui } from '@lingui/react/macro';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Droplet from 'lucide-react-native/icons/droplet';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Tags from 'lucide-react-native/icons/tags';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { ListGroup } from '@/ui/ListGroup';
import { LockedRow } from '@/ui/LockedRow';
import { Section } from '@/ui/Section';

export function LockedReviewDetails(): ReactElement {
  const { t } = useLingui();
  return (
    <Section title={t`More with Premium`}>
      <ListGroup>
        <LockedRow icon={Droplet} tone="period" title={t`Period`} subtitle={t`Its length and its heaviest day`} />
        <LockedRow
          icon={Zap}
          tone="warning"
          title={t`Pain and medication`}
          subtitle={t`The worst day, and what you took`}
        />
        <LockedRow icon={BatteryMedium} tone="fertile" title={t`Energy`} subtitle={t`How it rose and fell`} />
        <LockedRow
          icon={Tags}
          tone="accent"
          title={t`Most frequent symptoms`}
          subtitle={t`Which ones, on how many days`}
        />
        <LockedRow icon={Sparkles} tone="accent" title={t`Notable points`} subtitle={t`What stood out in this cycle`} />
      </ListGroup>
    </Section>
  );
}

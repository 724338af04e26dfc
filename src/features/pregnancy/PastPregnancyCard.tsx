import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { getGestationalAge } from '@/domain/pregnancy/gestation';
import type { EndedPregnancy } from '@/domain/pregnancy/pregnancy';
import { joinLabels } from '@/i18n/joinLabels';
import { useFormats } from '@/i18n/LocaleProvider';
import { formatGestationalAge } from '@/i18n/pregnancyLabels';
import { useCardStyle } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Tag, type TagProps } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useIsCompact } from '@/ui/useIsCompact';

import { formatPregnancySpan } from './formatPregnancySpan';
import { PastPregnancyRing } from './PastPregnancyRing';
import { useEntryCounts } from './useEntryCounts';

export function PastPregnancyCard({ pregnancy }: { pregnancy: EndedPregnancy }): ReactElement {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const cardStyle = useCardStyle();
  const isCompact = useIsCompact();
  const spanText = formatPregnancySpan(useFormats(), pregnancy);
  const age = getGestationalAge(pregnancy, pregnancy.endDate);
  const ageText = formatGestationalAge(i18n, age);
  const entryTags = useEntryCounts(pregnancy.id).map(({ title, entryCount, icon, tone }) => ({
    label: `${title} · ${entryCount}`,
    icon,
    tone,
  }));
  const hiddenTag: TagProps = { label: t({ message: 'Hidden', context: 'pregnancy' }), icon: EyeOff, tone: 'neutral' };
  const tags = pregnancy.isHidden ? [hiddenTag, ...entryTags] : entryTags;
  return (
    <Touchable
      label={joinLabels(spanText, ageText, ...tags.map(({ label }) => label))}
      onPress={() => navigation.navigate('PastPregnancy', { pregnancyId: pregnancy.id })}
      style={[cardStyle, { gap: 14 }]}
    >
      <Row>
        <PastPregnancyRing weekCount={age.weekNumber} size={isCompact ? 48 : 68} />
        <Column gap={2} isFlexible>
          <Text variant={isCompact ? 'label' : 'heading'}>{spanText}</Text>
          <Text color="textMuted">{ageText}</Text>
        </Column>
        <Icon icon={ChevronRight} color="textMuted" />
      </Row>
      {tags.length > 0 && (
        <Row isWrapping gap={6}>
          {tags.map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
        </Row>
      )}
    </Touchable>
  );
}

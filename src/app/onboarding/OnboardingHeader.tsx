import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { useTheme } from '@/ui/theme/ThemeContext';
import type { PressHandler } from '@/ui/Touchable';

type OnboardingHeaderProps = { stepNumber: number; stepCount: number; onBack: PressHandler; onSkip?: PressHandler };

export function OnboardingHeader({ stepNumber, stepCount, onBack, onSkip }: OnboardingHeaderProps): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  return (
    <Row style={{ marginLeft: -10 }}>
      <IconButton label={t`Back`} icon={ChevronLeft} onPress={onBack} />
      <Row accessible role="progressbar" aria-label={t`Step ${stepNumber} of ${stepCount}`} gap={4} isFlexible>
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={{
              flex: 1,
              height: 4,
              borderRadius: 2,
              backgroundColor: index < stepNumber ? colors.accent : colors.border,
            }}
          />
        ))}
      </Row>
      {onSkip && (
        <Button
          label={t`Skip`}
          spokenLabel={t`Skip the setup`}
          variant="text"
          tone="neutral"
          size="small"
          onPress={onSkip}
        />
      )}
    </Row>
  );
}

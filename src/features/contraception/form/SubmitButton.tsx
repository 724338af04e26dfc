import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import type { PressHandler } from '@/ui/Touchable';

type SubmitButtonProps = { label: string; isValid: boolean; onPress: PressHandler };

/** Says why it is disabled, because the field with the error can be scrolled out of view. */
export function SubmitButton({ label, isValid, onPress }: SubmitButtonProps): ReactElement {
  const { t } = useLingui();
  return (
    <>
      {!isValid && <Text variant="caption" color="textMuted" align="center">{t`Correct the marked date first.`}</Text>}
      <Button label={label} isDisabled={!isValid} onPress={onPress} />
    </>
  );
}

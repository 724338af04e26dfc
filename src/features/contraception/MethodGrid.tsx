import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { CONTRACEPTION_METHODS, type ContraceptionMethod } from '@/domain/contraception/contraception';
import { METHOD_LABELS } from '@/i18n/contraceptionLabels';
import { joinLabels } from '@/i18n/joinLabels';
import { useCardStyle } from '@/ui/Card';
import { Grid } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { MethodIllustration } from './pictures/MethodIllustration';

const FREQUENCY_LABELS: Record<ContraceptionMethod, MessageDescriptor> = {
  pill: msg`Every day`,
  patch: msg`Every week`,
  ring: msg`Every month`,
  injection: msg`Every few months`,
  hormonalIud: msg`Lasts for years`,
  copperIud: msg`Lasts for years`,
  implant: msg`Lasts for years`,
};

export function MethodGrid({ onSelect }: { onSelect: (method: ContraceptionMethod) => void }): ReactElement {
  const { i18n } = useLingui();
  const cardStyle = useCardStyle();
  return (
    <Grid gap={10}>
      {CONTRACEPTION_METHODS.map((method) => {
        const label = i18n._(METHOD_LABELS[method]);
        const frequency = i18n._(FREQUENCY_LABELS[method]);
        return (
          <Touchable
            key={method}
            label={joinLabels(label, frequency)}
            onPress={() => onSelect(method)}
            style={[cardStyle, { flexGrow: 1, alignItems: 'center', paddingHorizontal: 8, paddingVertical: 12 }]}
          >
            <MethodIllustration method={method} size={54} />
            <Text variant="label" align="center" style={{ marginTop: 4 }}>
              {label}
            </Text>
            <Text variant="caption" color="textMuted" align="center">
              {frequency}
            </Text>
          </Touchable>
        );
      })}
    </Grid>
  );
}

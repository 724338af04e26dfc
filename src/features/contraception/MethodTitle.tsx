import type { ComponentProps, ReactElement } from 'react';

import type { ContraceptionMethod } from '@/domain/contraception/contraception';
import { Column, Row } from '@/ui/layout';
import { PageTitle } from '@/ui/screen/PageTitle';
import { useHasLargeText } from '@/ui/useHasLargeText';

import { MethodIllustration } from './pictures/MethodIllustration';

type MethodTitleProps = ComponentProps<typeof PageTitle> & { method: ContraceptionMethod };

/** A page title beside the drawing of `method`. */
export function MethodTitle({ method, ...titleProps }: MethodTitleProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Row>
      <Column isFlexible>
        <PageTitle {...titleProps} />
      </Column>
      {!hasLargeText && <MethodIllustration method={method} size={56} />}
    </Row>
  );
}

import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Tag, type TagProps } from '@/ui/Tag';

/** Groups the digits of `count` as a plural message does. */
export function CountTag({
  name,
  count,
  ...tagProps
}: Omit<TagProps, 'label'> & { name?: string; count: number }): ReactElement {
  const { i18n } = useLingui();
  const countText = count.toLocaleString(i18n.locale);
  return <Tag label={name === undefined ? countText : `${name} · ${countText}`} {...tagProps} />;
}

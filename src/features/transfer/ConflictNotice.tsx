import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import type { LocalDate } from '@/domain/dates/localDate';
import { useFormats } from '@/i18n/LocaleProvider';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

const MAXIMUM_LISTED_DATE_COUNT = 6;

export function ConflictNotice({ dates }: { dates: readonly LocalDate[] }): ReactElement {
  const { t } = useLingui();
  const { formatDate } = useFormats();
  const dayCount = dates.length;
  const dateTexts = dates.slice(0, MAXIMUM_LISTED_DATE_COUNT).map((date) => formatDate(date, 'shortWithYear'));
  return (
    <Notice
      tone="warning"
      icon={ShieldCheck}
      title={t`${plural(dayCount, { one: '# day differs from your log', other: '# days differ from your log' })}`}
      message={t`What you logged here is kept. The file only fills in what is missing.`}
    >
      <Row isWrapping gap={14} style={{ marginTop: -4, rowGap: 2 }}>
        {(dayCount > dateTexts.length ? [...dateTexts, '…'] : dateTexts).map((text) => (
          <Text key={text} variant="captionStrong" color="warning">
            {text}
          </Text>
        ))}
      </Row>
    </Notice>
  );
}

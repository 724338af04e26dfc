import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

import { useEntryCounts } from './useEntryCounts';

/** Links to the entries of a past pregnancy. */
export function PregnancyEntryRows({ pregnancyId }: { pregnancyId: string }): ReactElement | null {
  const { t } = useLingui();
  const navigation = useNavigation();
  const entryCounts = useEntryCounts(pregnancyId);
  return entryCounts.length === 0 ? null : (
    <ListGroup>
      {entryCounts.map(({ routeName, entryCount, ...content }) => (
        <ListRow
          key={routeName}
          {...content}
          subtitle={t`${plural(entryCount, { one: '# entry', other: '# entries' })}`}
          onPress={() => navigation.navigate(routeName, { pregnancyId })}
        />
      ))}
    </ListGroup>
  );
}

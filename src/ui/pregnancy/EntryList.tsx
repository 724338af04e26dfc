import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenList } from '@/ui/screen/ScreenList';
import { Text } from '@/ui/Text';

type EntryListProps<Entry> = {
  entries: readonly Entry[];
  renderEntry: (entry: Entry) => ReactElement;
  /** A heading is drawn above each entry whose title differs from the previous entry's. */
  getSectionTitle: (entry: Entry) => string;
  header?: ReactElement;
  emptyState: ReactElement;
};

/** A virtualized list of cards under headings, for a `Screen` that is not scrollable. */
export function EntryList<Entry extends { id: string }>(props: EntryListProps<Entry>): ReactElement {
  const { entries, renderEntry, getSectionTitle, header, emptyState } = props;

  function renderItem({ item, index }: { item: Entry; index: number }): ReactElement {
    const title = getSectionTitle(item);
    const previousEntry = entries[index - 1];
    return (
      <View style={styles.item}>
        {(!previousEntry || getSectionTitle(previousEntry) !== title) && (
          <Text variant="heading" role="heading" style={styles.heading}>
            {title}
          </Text>
        )}
        {renderEntry(item)}
      </View>
    );
  }

  return (
    <ScreenList
      visibleRowCount={8}
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: 8 },
  item: { paddingBottom: 8 },
  heading: { marginTop: 14, marginBottom: 10 },
});

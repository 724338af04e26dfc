import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { COMPACT_FONT_SCALE } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeContext';

import { IMPORT_SOURCES, SOURCE_GUIDES } from './importSources';

const EXAMPLE_ROWS = [
  ['2026-03-01', '2026-03-05'],
  ['2026-03-29', '2026-04-02'],
];

export function SupportedFilesCard(): ReactElement {
  const { t, i18n } = useLingui();
  return (
    <Card title={t`Files that can be imported`} gap={8}>
      {IMPORT_SOURCES.map((source) => (
        <Row key={source} accessible isWrapping gap={6}>
          <Text style={styles.sourceName}>{i18n._(SOURCE_GUIDES[source].name)}</Text>
          {SOURCE_GUIDES[source].fileTypes.map((fileType) => (
            <Tag key={fileType} label={fileType} />
          ))}
        </Row>
      ))}
    </Card>
  );
}

export function SpreadsheetExampleCard(): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const headerRow = [
    t({ message: 'Start', context: 'spreadsheet column', comment: 'The importer must recognize this column name.' }),
    t({ message: 'End', context: 'spreadsheet column', comment: 'The importer must recognize this column name.' }),
  ];
  return (
    <Card title={t`A spreadsheet that works`} accessory={<Tag label="CSV UTF-8" />}>
      <View style={[styles.table, { borderColor: colors.border, backgroundColor: colors.border }]}>
        {[headerRow, ...EXAMPLE_ROWS].map((cells, rowIndex) => (
          <Row key={cells[0]} accessible align="stretch" gap={1}>
            {cells.map((cell) => (
              <Text
                key={cell}
                variant={rowIndex === 0 ? 'captionStrong' : 'body'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={[styles.cell, { backgroundColor: rowIndex === 0 ? colors.surfaceMuted : colors.surface }]}
              >
                {cell}
              </Text>
            ))}
          </Row>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sourceName: { flexGrow: 1 },
  table: { gap: 1, borderWidth: 1, borderRadius: 10, overflow: 'hidden' },
  cell: { flex: 1, paddingHorizontal: 10, paddingVertical: 8 },
});

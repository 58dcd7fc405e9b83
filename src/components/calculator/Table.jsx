import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, space, type } from '../../constants/theme';
import { useSheet, useTools } from '../../hooks/calculatorContext';
import { tableCells, tableHeadings } from '../../utils/form/sheet';
import { tableLine } from '../../utils/form/text';
import { CopyLine } from './CopyLine';

const cellsOf = (texts, style) =>
  texts.map((text, column) => (
    <Text key={column} style={[style, column === 0 ? styles.first : styles.other]}>
      {/* The space keeps columns apart where a row is read as one text. */}
      {column === 0 ? text : ` ${text}`}
    </Text>
  ));

export function TableHead() {
  const { display } = useTools();
  const table = useSheet()?.table;
  return (
    table && (
      <View style={[styles.row, styles.head]}>
        {cellsOf(tableHeadings(table, display), styles.heading)}
      </View>
    )
  );
}

const Line = memo(function Line({ id, index, line }) {
  return (
    <CopyLine
      testID={`result-${id}-${index + 1}`}
      label={line}
      textOf={({ table }, display) =>
        table.rows[index] && tableLine(tableCells(table, index, display))
      }
      style={styles.row}
    >
      {cellsOf(line.split('\t'), styles.cell)}
    </CopyLine>
  );
});

export function TableRow({ index }) {
  const { display } = useTools();
  const table = useSheet()?.table;
  return (
    table?.rows[index] && (
      <Line id={table.id} index={index} line={tableLine(tableCells(table, index, display))} />
    )
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.rule,
  },
  head: { borderTopWidth: 1, paddingVertical: space.sm },
  heading: type.heading,
  cell: type.strong,
  first: { width: '15%' },
  other: { flex: 1, textAlign: 'right' },
});

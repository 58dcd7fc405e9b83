import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, size, space, type } from '../../constants/theme';
import { useSheet, useTools } from '../../hooks/calculatorContext';
import { useFittedFont } from '../../hooks/useFittedFont';
import { tableCells, tableHeadings } from '../../utils/form/sheet';
import { tableLine } from '../../utils/form/text';
import { CopyLine } from './CopyLine';

export const ROW_HEIGHT = size.target;
const FIT = { min: 10, max: type.strong.fontSize, padding: 2 * space.sm };
// The first column is half as wide as the others.
const widthInCharacters = cells =>
  (cells.length - 0.5) * (Math.max(...cells.map(({ length }) => length)) + 0.5);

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
  const cells = line.split('\t');
  const { fontSize, onLayout } = useFittedFont(widthInCharacters(cells), FIT);
  return (
    <CopyLine
      testID={`result-${id}-${index + 1}`}
      label={line}
      textOf={({ table }, display) =>
        table.rows[index] && tableLine(tableCells(table, index, display))
      }
      onLayout={onLayout}
      style={[styles.row, styles.line]}
    >
      {cellsOf(cells, [styles.cell, { fontSize }])}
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
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
  },
  head: { borderTopWidth: 1, paddingVertical: space.sm },
  heading: type.heading,
  cell: type.strong,
  line: { height: ROW_HEIGHT },
  first: { flex: 0.5 },
  other: { flex: 1, textAlign: 'right' },
});

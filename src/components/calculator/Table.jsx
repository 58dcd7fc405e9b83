import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, fontSize, size, space, type } from '../../constants/theme';
import { useFormValue } from '../../hooks/formContext';
import { useFittedFont } from '../../hooks/useFittedFont';
import { tableCells, tableHeadings } from '../../utils/form/sheet';
import { tableLine } from '../../utils/form/text';
import { CopyLine } from './CopyLine';

export const ROW_HEIGHT = size.target;
const FIT = { min: fontSize.smallest, max: fontSize.body, padding: 2 * space.sm };
// The first column is half as wide as the others.
const widthInCharacters = cells =>
  (cells.length - 0.5) * (Math.max(0, ...cells.map(({ length }) => length)) + 0.5);

const columnStyle = column => (column === 0 ? styles.first : styles.other);

export function TableHead() {
  const headings = useFormValue(({ lastSheet, display }) =>
    lastSheet?.table ? tableHeadings(lastSheet.table, display) : [],
  );
  return (
    headings.length > 0 && (
      <View style={[styles.row, styles.head]}>
        {headings.map((text, column) => (
          <Text key={column} style={[styles.heading, columnStyle(column)]}>
            {text}
          </Text>
        ))}
      </View>
    )
  );
}

const cellsOf = ({ evaluation, display }, index) => {
  const table = evaluation.sheet?.table;
  return table?.rows[index] ? tableCells(table, index, display) : [];
};

const Cell = memo(function Cell({ column, text, fitted }) {
  return (
    <Text style={[styles.cell, columnStyle(column), fitted < FIT.max && { fontSize: fitted }]}>
      {/* The space keeps columns apart where a row is read as one text. */}
      {column === 0 ? text : ` ${text}`}
    </Text>
  );
});

export const TableRow = memo(function TableRow({ index }) {
  const cells = useFormValue(state => cellsOf(state, index));
  const id = useFormValue(({ lastSheet }) => lastSheet?.table?.id);
  const fitted = useFittedFont(widthInCharacters(cells), FIT);
  return (
    <CopyLine
      testID={cells.length > 0 ? `result-${id}-${index + 1}` : undefined}
      label={cells.length > 0 ? undefined : String(index + 1)}
      textOf={({ table }, display) =>
        table?.rows[index] && tableLine(tableCells(table, index, display))
      }
      onLayout={fitted.onLayout}
      style={[styles.row, styles.line]}
    >
      {cells.map((text, column) => (
        <Cell key={column} {...{ column, text }} fitted={fitted.fontSize} />
      ))}
    </CopyLine>
  );
});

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
  head: { borderTopWidth: 1, paddingVertical: space.sm, marginTop: space.md },
  heading: type.heading,
  cell: type.strong,
  line: { height: ROW_HEIGHT, marginHorizontal: space.md },
  first: { flex: 0.5 },
  other: { flex: 1, textAlign: 'right' },
});

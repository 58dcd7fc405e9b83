import { memo, useCallback, useImperativeHandle, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { SourceContext, useFormValue } from '../../hooks/formContext';
import { PaneContext, usePane, useScrollPane } from '../../hooks/useScrollPane';
import { Chart } from '../diagrams/Chart';
import { InputGrid } from '../form/InputGrid';
import { TapShield } from '../ui/TapShield';
import { Explanation } from './Explanation';
import { FormActions } from './FormActions';
import { Programs } from './Programs';
import { Notices, ResultCard } from './ResultCard';
import { ROW_HEIGHT, TableHead, TableRow } from './Table';

// From the top. The last holds the table and the explanation.
const [INPUTS, RESULTS, NOTICES, PROGRAMS, CHART, TABLE_HEAD, REST] = [0, 1, 2, 3, 4, 5, 6];

/** What is in it skips keys while it is off screen. */
function Section({ index, style, children }) {
  const { source, onLayout } = usePane().section(index);
  return (
    <View onLayout={onLayout} style={style}>
      <SourceContext value={source}>{children}</SourceContext>
    </View>
  );
}

// An empty section must take no room, so each child brings the gap above it.
function Stack({ index, children }) {
  return (
    <Section index={index} style={styles.stack}>
      <View />
      {children}
    </Section>
  );
}

const AboveTable = memo(function AboveTable({ withForm }) {
  const pane = usePane();
  return (
    <View ref={pane.contentRef} collapsable={false} style={styles.sides}>
      <View testID="form" onLayout={pane.section(INPUTS).onLayout} style={styles.stack}>
        <View />
        {withForm && (
          <SourceContext value={pane.session}>
            <InputGrid />
            <FormActions />
          </SourceContext>
        )}
      </View>
      <Stack index={RESULTS}>
        <ResultCard />
      </Stack>
      <Stack index={NOTICES}>
        <Notices />
      </Stack>
      <Stack index={PROGRAMS}>
        <Programs />
      </Stack>
      <Stack index={CHART}>
        <Chart />
      </Stack>
      <Section index={TABLE_HEAD}>
        <TableHead />
      </Section>
      {withForm && <TapShield over="form" />}
    </View>
  );
});

const renderRow = ({ index }) => <TableRow index={index} />;
const explanation = <Explanation />;

/** A list, so that a long table renders only the rows near the screen. */
function List({ withForm, listRef }) {
  const pane = usePane();
  const length = useFormValue(({ lastSheet }) => lastSheet?.table?.rows.length ?? 0);
  const data = useMemo(() => Array.from({ length }, (_, index) => index), [length]);
  // The list would measure each row once, and lose its place when what is above them grows.
  const rowLayout = useCallback(
    (_, index) => ({ index, length: ROW_HEIGHT, offset: pane.topOf(REST) + index * ROW_HEIGHT }),
    [pane],
  );
  return (
    <FlatList
      {...pane.scrollProps}
      ref={listRef}
      testID="results"
      style={styles.pane}
      data={data}
      keyExtractor={String}
      renderItem={renderRow}
      getItemLayout={rowLayout}
      initialNumToRender={8}
      windowSize={3}
      removeClippedSubviews={false}
      ListHeaderComponent={<AboveTable withForm={withForm} />}
      ListFooterComponent={explanation}
    />
  );
}

/** The results, below the form if `withForm`. Its `ref` has `showResults()`. */
export function ResultsPane({ withForm, ref }) {
  const list = useRef();
  const pane = useScrollPane(offset => list.current?.scrollToOffset({ offset, animated: false }));
  useImperativeHandle(ref, () => ({ showResults: () => pane.scrollTo(pane.topOf(RESULTS)) }), [
    pane,
  ]);
  return (
    <PaneContext value={pane}>
      <SourceContext value={pane.section(REST).source}>
        <List withForm={withForm} listRef={list} />
      </SourceContext>
    </PaneContext>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  sides: { paddingHorizontal: space.md },
  stack: { gap: space.md },
});

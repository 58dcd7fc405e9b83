import { memo, useCallback, useMemo, useRef } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { useSheet } from '../../hooks/calculatorContext';
import { useLayout } from '../../hooks/useLayout';
import { Diagram } from '../diagrams/Diagram';
import { Explanation } from './Explanation';
import { FormActions } from './FormActions';
import { Inputs } from './Inputs';
import { Programs } from './Programs';
import { ResultCard } from './ResultCard';
import { ROW_HEIGHT, TableHead, TableRow } from './Table';

const SCROLLING = { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'interactive' };

const Top = memo(function Top({ withForm, heightRef }) {
  return (
    <View
      style={styles.stack}
      onLayout={({ nativeEvent }) => (heightRef.current = nativeEvent.layout.height)}
    >
      {withForm && <Inputs />}
      <ResultCard placeholder={!withForm} />
      {withForm && <FormActions />}
      <Programs />
      {withForm && <Diagram />}
      <TableHead />
    </View>
  );
});

const renderRow = ({ index }) => <TableRow index={index} />;
const explanation = <Explanation />;

/** A list, so that a long table renders only the rows near the screen. */
const Results = memo(function Results({ withForm, tableLength }) {
  const data = useMemo(
    () => Array.from({ length: tableLength }, (_, index) => index),
    [tableLength],
  );
  // The list would measure each row once, and lose its place when what is above them grows.
  const topHeight = useRef(0);
  const rowLayout = useCallback(
    (_, index) => ({
      index,
      length: ROW_HEIGHT,
      offset: space.md + topHeight.current + index * ROW_HEIGHT,
    }),
    [],
  );
  return (
    <FlatList
      {...SCROLLING}
      testID="results"
      style={styles.pane}
      contentContainerStyle={styles.content}
      data={data}
      keyExtractor={String}
      renderItem={renderRow}
      getItemLayout={rowLayout}
      initialNumToRender={8}
      windowSize={3}
      removeClippedSubviews={false}
      ListHeaderComponent={<Top withForm={withForm} heightRef={topHeight} />}
      ListFooterComponent={explanation}
      ListFooterComponentStyle={styles.footer}
    />
  );
});

function ResultsPane({ withForm }) {
  const sheet = useSheet();
  return <Results withForm={withForm} tableLength={sheet?.table?.rows.length ?? 0} />;
}

export function Body() {
  const { wide } = useLayout();
  return (
    <View style={styles.body}>
      {wide && (
        <ScrollView
          {...SCROLLING}
          testID="inputs"
          style={[styles.pane, styles.left]}
          contentContainerStyle={[styles.content, styles.stack]}
        >
          <Inputs />
          <FormActions />
          <Diagram />
        </ScrollView>
      )}
      <ResultsPane withForm={!wide} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  left: { borderRightWidth: 1, borderColor: colors.divider },
  content: { padding: space.md },
  stack: { gap: space.md },
  footer: { marginTop: space.md },
});

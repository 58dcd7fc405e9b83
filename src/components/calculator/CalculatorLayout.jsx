import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, size, space } from '../../constants/theme';
import { useSession } from '../../hooks/formContext';
import { useLayout } from '../../hooks/useLayout';
import { clamp } from '../../utils/numbers/maths';
import { Drawing } from '../diagrams/Drawing';
import { FormScroll } from '../form/FormScroll';
import { InputGrid } from '../form/InputGrid';
import { Keypad } from '../form/Keypad';
import { CalculatorHeader } from './CalculatorHeader';
import { FormActions } from './FormActions';
import { Readout } from './Readout';
import { ResultsPane } from './ResultsPane';

/** It leaves the smallest phone room for a field, with the keypad open. */
const drawingHeight = height => clamp(Math.round((height - 280) * 0.27), 92, 260);

/** The drawing and the readout stand still, and the form scrolls between them. */
export const CalculatorLayout = memo(function CalculatorLayout({ draws, jobName }) {
  const session = useSession();
  const { width, height, wide, sideways } = useLayout();
  const results = useRef();
  function showResults() {
    session.closeKeypad();
    results.current.showResults();
  }
  const header = <CalculatorHeader jobName={jobName} />;

  if (sideways) {
    return (
      <View style={styles.row}>
        <View style={styles.besideKeypad}>
          {header}
          <ResultsPane ref={results} withForm />
          <Readout width={width - size.keypadBeside} onPress={showResults} />
        </View>
        <View style={draws ? styles.withDrawing : styles.keypadAlone}>
          {draws && <Drawing width={size.keypadBeside} />}
          <Keypad />
        </View>
      </View>
    );
  }

  const drawing = draws && (
    <Drawing width={wide ? width / 2 : width} height={drawingHeight(height)} />
  );
  return (
    <>
      {header}
      {!wide && drawing}
      <View style={styles.row}>
        {wide && (
          <View style={[styles.fill, styles.left]}>
            {drawing}
            <FormScroll testID="inputs" style={styles.fill} contentStyle={styles.inputs}>
              <InputGrid />
              <FormActions />
            </FormScroll>
            <Keypad />
          </View>
        )}
        <ResultsPane ref={results} withForm={!wide} />
      </View>
      <Readout width={width} onPress={showResults} />
      {!wide && <Keypad />}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  left: { borderRightWidth: 1, borderColor: colors.divider },
  inputs: { padding: space.md, gap: space.md },
  besideKeypad: { flex: 1, minWidth: size.keypadBeside },
  // It narrows to make room for the tab row, which shows while the keypad is closed.
  withDrawing: {
    width: size.keypadBeside + 1,
    flexShrink: 1,
    borderLeftWidth: 1,
    borderColor: colors.divider,
  },
  keypadAlone: { flexDirection: 'row' },
});

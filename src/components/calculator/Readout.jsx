import { memo, useState } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { colors, fontSize, size, space, type, unitType } from '../../constants/theme';
import { useFormDisplay, useFormValue } from '../../hooks/formContext';
import { useActions } from '../../hooks/useCalculatorActions';
import { fitFont } from '../../hooks/useFittedFont';
import { useLayout } from '../../hooks/useLayout';
import { labelWithSymbol, resultLine } from '../../utils/form/text';
import { Button } from '../ui/Button';
import { Copy } from '../ui/icons';
import { Isolated } from '../ui/Isolated';
import { CopyLine } from './CopyLine';
import { CautionTab, MessageApart } from './ReadoutMessages';
import { ResultValue, rowOf } from './ResultValue';

// Of one of a unit's characters, in dp.
const UNIT_CHARACTER = 7;
// The readout's height is fixed, so its text grows only this much with the system's.
const MOST_SCALE = 1.1;

const Headline = memo(function Headline({ id, alone, width }) {
  const scale = Math.min(useWindowDimensions().fontScale, MOST_SCALE);
  const max = alone ? fontSize.headline : fontSize.value;
  const { caption, fitted } = useFormValue(({ lastSheet }) => {
    const { label, symbol, value = '', suffix = '' } = rowOf(lastSheet, id) ?? {};
    const limits = {
      min: fontSize.smallest,
      max,
      padding: scale * UNIT_CHARACTER * (suffix.length + 1),
    };
    return {
      caption: labelWithSymbol(label, symbol),
      fitted: fitFont(value.length, width, scale, limits).fontSize,
    };
  });
  return (
    <View>
      <Text maxFontSizeMultiplier={MOST_SCALE} style={alone ? styles.label : styles.smallLabel}>
        {caption}
      </Text>
      <ResultValue
        id={id}
        inReadout
        maxFontSizeMultiplier={MOST_SCALE}
        style={[alone ? styles.value : styles.smallValue, fitted < max && { fontSize: fitted }]}
        unitStyle={styles.unit}
      />
    </View>
  );
});

const headlineLines = sheet => sheet.headline.map(resultLine).join('\n');

/** Through a half-typed value the headline only goes blank. The prompt comes at a pause. */
const selectHeadline = ({ steadySheet }) => steadySheet?.headline.map(({ id }) => id) ?? [];

function Prompt() {
  const prompt = useFormValue(({ evaluation }) => evaluation.prompt);
  return (
    <Text testID="prompt" maxFontSizeMultiplier={MOST_SCALE} style={styles.prompt}>
      {prompt}
    </Text>
  );
}

function Headlines({ inRow, onPress }) {
  const { t } = useFormDisplay();
  const ids = useFormValue(selectHeadline);
  const [width, setWidth] = useState(0);
  return (
    <CopyLine
      testID="readout"
      accessibilityHint={t('calculator.showResults')}
      textOf={headlineLines}
      onPress={onPress}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.target}
    >
      <Isolated style={styles.target} contentStyle={[styles.headlines, inRow && styles.inRow]}>
        {ids.length === 0 && <Prompt />}
        {ids.map(id => (
          <Headline
            key={id}
            id={id}
            alone={ids.length === 1}
            width={inRow ? width / ids.length : width}
          />
        ))}
      </Isolated>
    </CopyLine>
  );
}

// A button dims at a pause, and not for each half-typed value. Either way it copies nothing stale.
const selectButtons = ({ lastSheet, steadySheet, display }) => ({
  t: display.t,
  programId: lastSheet?.programs[0]?.id,
  disabled: !steadySheet,
});

function CopyButtons({ roomy }) {
  const { copyAll, copyProgram } = useActions();
  const { t, programId, disabled } = useFormValue(selectButtons);
  const shared = {
    disabled,
    icon: roomy ? Copy : undefined,
    style: roomy ? styles.wideButton : styles.button,
  };
  const copyCode =
    programId && t('calculator.copyProgram', { name: t(`programNames.${programId}`) });
  return (
    <>
      {programId && (
        <Button
          {...shared}
          testID="copy-code"
          tone="onReadout"
          title={copyCode}
          onPress={() => copyProgram(programId)}
        />
      )}
      <Button
        {...shared}
        testID="copy-all"
        tone="copy"
        title={t('calculator.copyAll')}
        onPress={copyAll}
      />
    </>
  );
}

/** Outside the scrolling part, so that the answer stays in view. Its height never changes. */
export function Readout({ width, onPress }) {
  const { t } = useFormDisplay();
  const { sideways } = useLayout();
  const inRow = width >= size.dialog;
  const roomy = width >= size.twoColumnsFrom;
  return (
    <View style={styles.readout}>
      {/* On a tablet the keypad stands at the left. */}
      <CautionTab atRight={roomy} />
      <View style={[styles.row, sideways && inRow && styles.lowRow]}>
        <Headlines inRow={inRow} onPress={onPress} />
        <CopyButtons roomy={roomy} />
      </View>
      <Text testID="reference-only" maxFontSizeMultiplier={MOST_SCALE} style={styles.footer}>
        {t('calculator.footer')}
      </Text>
      <MessageApart />
    </View>
  );
}

const muted = { color: colors.onReadoutMuted };

const styles = StyleSheet.create({
  readout: {
    backgroundColor: colors.readout,
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    paddingBottom: 2,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 78 },
  lowRow: { minHeight: 64 },
  target: { flex: 1, alignSelf: 'stretch' },
  headlines: { justifyContent: 'center' },
  inRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xl,
  },
  label: { ...type.label, ...muted, lineHeight: 18 },
  smallLabel: { ...type.caption, ...muted, lineHeight: 14 },
  value: { ...type.headline, color: colors.onReadout },
  smallValue: { ...type.value, color: colors.onReadout, lineHeight: 24, height: 24 },
  unit: { ...unitType, ...muted, fontSize: fontSize.smallCode },
  prompt: { ...type.label, lineHeight: 18, flexShrink: 1, color: colors.onReadout },
  button: { width: '24%', minWidth: 70, maxWidth: 110, minHeight: 64, paddingHorizontal: 2 },
  wideButton: { width: 170 },
  footer: { ...type.caption, ...muted },
});

import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, size, space, type } from '../../constants/theme';
import { useEvaluation, useTools } from '../../hooks/calculatorContext';
import { resultLine, shortName } from '../../utils/form/text';
import { Button } from '../ui/Button';
import { Copy } from '../ui/icons';
import { Amount } from './Amount';
import { CopyLine } from './CopyLine';

const LONG_VALUE = 7;

const Headline = memo(function Headline({ id, caption, value, suffix, alone, caution }) {
  return (
    <View style={!alone && styles.pair}>
      <Text style={[styles.label, !alone && styles.pairLabel, caution && styles.caution]}>
        {caption}
      </Text>
      <Amount
        testID={`result-${id}`}
        value={value}
        suffix={suffix}
        unitStyle={styles.unit}
        style={[styles.value, (!alone || value.length > LONG_VALUE) && styles.small]}
      />
    </View>
  );
});

const headlineLines = sheet => sheet.headline.map(resultLine).join('\n');

function Headlines() {
  const { sheet, prompt } = useEvaluation();
  if (!sheet?.headline.length) {
    return (
      <Text testID="prompt" numberOfLines={3} style={styles.prompt}>
        {prompt}
      </Text>
    );
  }
  const alone = sheet.headline.length === 1;
  const rows = sheet.headline.map(row => ({ ...row, caption: alone ? row.label : shortName(row) }));
  // The notice itself may be under the keyboard.
  const caution = sheet.notices.some(({ tone }) => tone === 'caution');
  return (
    <CopyLine
      label={rows.map(({ caption, value, suffix }) => `${caption} ${value}${suffix}`).join(', ')}
      textOf={headlineLines}
      style={styles.headlines}
    >
      {rows.map(row => (
        <Headline key={row.id} {...row} alone={alone} caution={caution} />
      ))}
    </CopyLine>
  );
}

function CopyAll() {
  const { display, actions } = useTools();
  const disabled = useEvaluation(({ sheet }) => !sheet);
  return (
    <Button
      testID="copy-all"
      tone="signal"
      icon={Copy}
      title={display.t('calculator.copyAll')}
      disabled={disabled}
      onPress={actions.copyAll}
      style={styles.copy}
    />
  );
}

/** Outside the scrolling part, so it stays above the keyboard and the first tap on it counts. */
export function Readout() {
  const { t } = useTools().display;
  return (
    <View style={styles.readout}>
      <View style={styles.row}>
        <Headlines />
        <CopyAll />
      </View>
      <Text testID="reference-only" style={styles.footer}>
        {t('calculator.footer')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    backgroundColor: colors.readout,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: 6,
    gap: space.xs,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.field + space.xs,
  },
  headlines: { flex: 1, justifyContent: 'center' },
  pair: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  label: { ...type.label, lineHeight: 18, color: colors.onReadoutMuted },
  caution: { color: colors.copyAction },
  pairLabel: { minWidth: space.lg },
  value: { ...type.headline, color: colors.onReadout, flexShrink: 1 },
  small: { fontSize: type.value.fontSize, lineHeight: type.value.lineHeight },
  unit: { ...type.label, fontWeight: '400', color: colors.onReadoutMuted },
  prompt: { ...type.body, fontSize: 15, lineHeight: 20, flex: 1, color: colors.onReadout },
  copy: { width: '38%', maxWidth: 220 },
  footer: { ...type.caption, color: colors.onReadoutMuted },
});

import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors, space, type } from '../../constants/theme';
import { useSheet, useTools } from '../../hooks/calculatorContext';
import { lineOf, resultLine } from '../../utils/form/text';
import { Notice } from '../ui/Notice';
import { Amount } from './Amount';
import { Card } from '../ui/Card';
import { CopyLine } from './CopyLine';

const ResultRow = memo(function ResultRow({ inReadout, ...row }) {
  const { id, label, symbol, value, suffix } = row;
  return (
    <CopyLine
      testID={`line-${id}`}
      label={resultLine(row)}
      textOf={sheet => lineOf(sheet, id)}
      style={styles.row}
    >
      <Text style={styles.label}>
        {label}
        {symbol && <Text style={styles.symbol}>{` ${symbol}`}</Text>}
      </Text>
      <Amount
        testID={inReadout ? undefined : `result-${id}`}
        value={value}
        suffix={suffix}
        style={styles.value}
        unitStyle={styles.unit}
      />
    </CopyLine>
  );
});

/** With a `placeholder`, the card stands also while there is no result. */
export function ResultCard({ placeholder }) {
  const { t, message } = useTools().display;
  const sheet = useSheet();
  if (!sheet) {
    return (
      placeholder && (
        <Card title={t('calculator.results')}>
          <Text style={styles.waiting}>{t('calculator.waiting')}</Text>
        </Card>
      )
    );
  }
  return (
    <>
      <Card title={t('calculator.results')} aside={t('calculator.holdToCopy')}>
        {sheet.rows.map(row => (
          <ResultRow key={row.id} {...row} inReadout={sheet.headline.includes(row)} />
        ))}
      </Card>
      {sheet.notices.map(notice => (
        <Notice
          key={notice.id}
          testID={`notice-${notice.id}`}
          tone={notice.tone}
          text={message(notice)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  label: { ...type.label, flex: 1 },
  waiting: { ...type.body, color: colors.textMuted, padding: space.md, paddingTop: 0 },
  symbol: { ...type.heading, color: colors.text },
  value: { ...type.value, maxWidth: '70%', textAlign: 'right' },
  unit: { ...type.label, fontWeight: '400' },
});

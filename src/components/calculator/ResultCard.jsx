import { Fragment, memo } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { colors, size, space, type, unitType } from '../../constants/theme';
import { useFormDisplay, useFormValue } from '../../hooks/formContext';
import { resultLine } from '../../utils/form/text';
import { Card } from '../ui/Card';
import { Isolated } from '../ui/Isolated';
import { Notice } from '../ui/Notice';
import { CopyLine } from './CopyLine';
import { ResultValue, rowOf } from './ResultValue';

function Aside({ id }) {
  const text = useFormValue(({ evaluation }) => rowOf(evaluation.sheet, id)?.aside ?? ' ');
  return <Text style={styles.aside}>{text}</Text>;
}

function selectRow({ lastSheet, display }, id) {
  const index = lastSheet?.rows.findIndex(row => row.id === id);
  const { label, symbol, group, aside, isText } = lastSheet?.rows[index] ?? {};
  const opensGroup = group && group !== lastSheet.rows[index - 1]?.group;
  return {
    label,
    symbol,
    isText,
    hasAside: Boolean(aside),
    heading: opensGroup && display.t(`groups.${group}`),
  };
}

const ResultRow = memo(function ResultRow({ id }) {
  const { label, symbol, isText, hasAside, heading } = useFormValue(state => selectRow(state, id));
  const { fontScale } = useWindowDimensions();
  // Words may wrap, so their row takes its height from them.
  const Box = isText ? Fragment : Isolated;
  return (
    <>
      {heading ? (
        <Text role="heading" aria-level={3} style={styles.group}>
          {heading}
        </Text>
      ) : null}
      <CopyLine
        testID={`line-${id}`}
        textOf={sheet => rowOf(sheet, id) && resultLine(rowOf(sheet, id))}
        style={isText ? [styles.ruled, styles.row] : styles.ruled}
      >
        <Box
          {...(!isText && {
            style: { height: (hasAside ? size.field : size.target) * fontScale },
            contentStyle: styles.row,
          })}
        >
          <Text style={styles.label}>
            {label}
            {symbol && <Text style={styles.symbol}>{` ${symbol}`}</Text>}
          </Text>
          <View style={styles.values}>
            <ResultValue
              id={id}
              style={isText ? styles.words : styles.value}
              unitStyle={styles.unit}
            />
            {hasAside && <Aside id={id} />}
          </View>
        </Box>
      </CopyLine>
    </>
  );
});

const ShownNotice = memo(function ShownNotice({ id }) {
  const { tone, text } = useFormValue(({ evaluation, display }) => {
    const notice = evaluation.sheet?.notices.find(each => each.id === id);
    return { tone: notice?.tone, text: notice && display.message(notice) };
  });
  return text && <Notice testID={`notice-${id}`} tone={tone} text={text} />;
});

export function Notices() {
  const ids = useFormValue(({ evaluation }) => evaluation.sheet?.notices.map(({ id }) => id) ?? []);
  return ids.map(id => <ShownNotice key={id} id={id} />);
}

/** Its rows stay, and go blank, while an input is half typed. */
export function ResultCard() {
  const { t } = useFormDisplay();
  const ids = useFormValue(({ lastSheet }) => lastSheet?.rows.map(({ id }) => id) ?? []);
  return (
    <Card title={t('calculator.results')} aside={ids.length > 0 && t('calculator.holdToCopy')}>
      {ids.length === 0 && <Text style={styles.waiting}>{t('calculator.waiting')}</Text>}
      {ids.map(id => (
        <ResultRow key={id} id={id} />
      ))}
    </Card>
  );
}

const ruled = { paddingHorizontal: space.md, borderTopWidth: 1, borderColor: colors.divider };

const styles = StyleSheet.create({
  ruled,
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  group: {
    ...type.heading,
    ...ruled,
    paddingVertical: 6,
    color: colors.text,
    backgroundColor: colors.background,
  },
  label: { ...type.label, flex: 1 },
  waiting: { ...type.body, color: colors.textMuted, padding: space.md, paddingTop: 0 },
  symbol: { ...type.heading, color: colors.text },
  values: { maxWidth: '78%' },
  value: { ...type.value, textAlign: 'right' },
  words: { ...type.strong, textAlign: 'right' },
  aside: { ...type.strong, color: colors.textMuted, textAlign: 'right' },
  unit: unitType,
});

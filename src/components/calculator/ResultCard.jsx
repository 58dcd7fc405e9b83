import { memo } from 'react';
import { StyleSheet, Text, useWindowDimensions } from 'react-native';
import { colors, space, type, unitType } from '../../constants/theme';
import { useFormDisplay, useFormValue } from '../../hooks/formContext';
import { resultLine } from '../../utils/form/text';
import { roundTo } from '../../utils/numbers/maths';
import { Card } from '../ui/Card';
import { Isolated } from '../ui/Isolated';
import { Notice } from '../ui/Notice';
import { CopyLine } from './CopyLine';
import { ResultValue, rowOf } from './ResultValue';

function Aside({ id }) {
  const text = useFormValue(({ evaluation }) => rowOf(evaluation.sheet, id)?.aside ?? ' ');
  return <Text style={styles.aside}>{text}</Text>;
}

// In dp, for a digit and for a character of a unit. The box grows in steps, so that few keys change it.
const WIDTH = { digit: 13, unit: 8, step: 26 };

function selectRow({ lastSheet, display }, id) {
  const index = lastSheet?.rows.findIndex(row => row.id === id);
  const {
    label,
    symbol,
    value = '',
    suffix = '',
    group,
    aside,
    isText,
  } = lastSheet?.rows[index] ?? {};
  const opensGroup = group && group !== lastSheet.rows[index - 1]?.group;
  const width = WIDTH.digit * value.length + WIDTH.unit * suffix.length;
  return {
    label,
    symbol,
    width: isText ? undefined : roundTo(Math.max(width, 2 * WIDTH.step + 1), WIDTH.step, 'up'),
    hasAside: Boolean(aside),
    heading: opensGroup && display.t(`groups.${group}`),
  };
}

/** With no `width` it is words, which may wrap. */
function Value({ id, width, hasAside }) {
  const { fontScale } = useWindowDimensions();
  const height = type.value.lineHeight + (hasAside ? type.strong.lineHeight : 0);
  return width ? (
    <Isolated style={{ width: width * fontScale, height: height * fontScale }}>
      <ResultValue id={id} style={styles.value} unitStyle={styles.unit} />
      {hasAside && <Aside id={id} />}
    </Isolated>
  ) : (
    <ResultValue id={id} style={styles.words} />
  );
}

const ResultRow = memo(function ResultRow({ id }) {
  const { label, symbol, heading, ...value } = useFormValue(state => selectRow(state, id));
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
        style={styles.row}
      >
        <Text style={styles.label}>
          {label}
          {symbol && <Text style={styles.symbol}>{` ${symbol}`}</Text>}
        </Text>
        <Value id={id} {...value} />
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
  row: {
    ...ruled,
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
  value: { ...type.value, textAlign: 'right' },
  words: { ...type.strong, maxWidth: '78%', textAlign: 'right' },
  aside: { ...type.strong, color: colors.textMuted, textAlign: 'right' },
  unit: unitType,
});

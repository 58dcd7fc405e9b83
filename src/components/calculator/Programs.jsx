import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, fontSize, panel, size, space, type } from '../../constants/theme';
import { useFormDisplay, useFormValue } from '../../hooks/formContext';
import { useActions } from '../../hooks/useCalculatorActions';
import { useFittedFont } from '../../hooks/useFittedFont';
import { programNote } from '../../utils/form/text';
import { showTab } from '../../utils/navigation/tabs';
import { Button } from '../ui/Button';
import { ChevronRight, Copy } from '../ui/icons';
import { Touch } from '../ui/Touch';

const FIT = { min: fontSize.smallCode, max: fontSize.body, padding: 2 * space.md };

const programIn = (sheet, id) => sheet?.programs.find(each => each.id === id);

/** Neighbouring lines of one style as one run, since each nested Text costs a render. */
function runsOf(lines, columns) {
  const runs = [];
  lines.forEach(({ text, isComment }, index) => {
    // A block that must wrap is tinted, so that its tail is not typed in as a block of its own.
    const style = isComment ? styles.comment : text.length > columns ? styles.wrapped : undefined;
    const line = index < lines.length - 1 ? `${text}\n` : text;
    if (runs.length > 0 && runs.at(-1).style === style) {
      runs.at(-1).text += line;
    } else {
      runs.push({ style, text: line });
    }
  });
  return runs;
}

const Run = memo(function Run({ style, text }) {
  return style ? <Text style={style}>{text}</Text> : text;
});

/** It keeps its lines, blank, while an input is half typed. */
function ProgramText({ id }) {
  const { lines, current } = useFormValue(({ evaluation, lastSheet }) => ({
    lines: programIn(lastSheet, id)?.lines,
    current: Boolean(evaluation.sheet),
  }));
  const blocks = lines?.filter(({ isComment }) => !isComment) ?? [];
  const fitted = useFittedFont(Math.max(0, ...blocks.map(({ text }) => text.length)), FIT);
  return (
    <Text
      testID={current ? `program-${id}` : undefined}
      style={[styles.code, fitted.fontSize < FIT.max && { fontSize: fitted.fontSize }]}
      onLayout={fitted.onLayout}
    >
      {runsOf(lines ?? [], fitted.columns).map(({ style, text }, index) => (
        <Run
          key={index}
          style={current ? style : undefined}
          text={current ? text : text.replace(/.+/g, ' ')}
        />
      ))}
    </Text>
  );
}

const ProgramPanel = memo(function ProgramPanel({ id }) {
  const { t } = useFormDisplay();
  const { copyProgram } = useActions();
  const [title, copy] = [t(`programs.${id}`), t('calculator.copy')];
  return (
    <View style={styles.panel}>
      <View style={styles.top}>
        <Text role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        <Button
          testID={`copy-program-${id}`}
          icon={Copy}
          title={copy}
          label={`${copy}: ${title}`}
          onPress={() => copyProgram(id)}
          style={styles.copy}
        />
      </View>
      <ProgramText id={id} />
    </View>
  );
});

function ControlLink() {
  const navigation = useNavigation();
  const { display, control } = useFormValue(state => ({
    display: state.display,
    control: state.evaluation.context.machine.control,
  }));
  const { t } = display;
  return (
    <View>
      <Touch
        testID="open-control"
        namedByText
        onPress={() => showTab(navigation, 'settings')}
        style={styles.link}
      >
        <Text style={styles.control}>
          {t('calculator.control', { name: t(`controls.${control}`) })}
        </Text>
        <Text style={styles.change}>{t('calculator.changeControl')}</Text>
        <ChevronRight aria-hidden size={size.icon} color={colors.accent} />
      </Touch>
      <Text style={styles.note}>{programNote(display)}</Text>
    </View>
  );
}

export function Programs() {
  const ids = useFormValue(({ lastSheet }) => lastSheet?.programs.map(({ id }) => id) ?? []);
  return (
    <>
      {ids.map(id => (
        <ProgramPanel key={id} id={id} />
      ))}
      {ids.length > 0 && <ControlLink />}
    </>
  );
}

const styles = StyleSheet.create({
  panel,
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingLeft: space.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  title: { ...type.heading, flex: 1 },
  copy: { minHeight: size.target, paddingHorizontal: space.md },
  code: { ...type.program, padding: space.md },
  wrapped: { backgroundColor: colors.accentSurface },
  comment: { fontSize: fontSize.caption, color: colors.textMuted },
  link: {
    ...panel,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
  control: { ...type.option, flex: 1 },
  change: { ...type.option, color: colors.accent },
  note: { ...type.caption, marginTop: space.xs },
});

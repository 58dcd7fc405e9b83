import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, panel, size, space, type } from '../../constants/theme';
import { useEvaluation, useTools } from '../../hooks/calculatorContext';
import { programNote } from '../../utils/form/text';
import { Button } from '../Button';
import { Copy } from '../icons';
import { SettingChoice } from '../SettingChoice';

const ProgramTop = memo(function ProgramTop({ id, title }) {
  const { display, actions } = useTools();
  const copy = display.t('calculator.copy');
  return (
    <View style={styles.top}>
      <Text role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      <Button
        testID={`copy-program-${id}`}
        icon={Copy}
        title={copy}
        label={`${copy}: ${title}`}
        onPress={() => actions.copyProgram(id)}
        style={styles.copy}
      />
    </View>
  );
});

const ProgramPanel = memo(function ProgramPanel({ id, title, text }) {
  const commentsEnd = text.search(/^[^(]/m);
  return (
    <View style={styles.panel}>
      <ProgramTop id={id} title={title} />
      <Text testID={`program-${id}`} style={styles.code}>
        <Text style={styles.comments}>{text.slice(0, commentsEnd)}</Text>
        {text.slice(commentsEnd)}
      </Text>
    </View>
  );
});

export function Programs() {
  const { display } = useTools();
  const programs = useEvaluation().sheet?.programs ?? [];
  return (
    programs.length > 0 && (
      <>
        {programs.map(program => (
          <ProgramPanel key={program.id} {...program} />
        ))}
        <SettingChoice name="gcodeSystem" hint={programNote(display)} />
      </>
    )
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
    borderColor: colors.rule,
  },
  title: { ...type.heading, flex: 1 },
  copy: { minHeight: size.target, paddingHorizontal: space.md },
  code: { ...type.program, padding: space.md },
  comments: { fontSize: 12, color: colors.muted },
});

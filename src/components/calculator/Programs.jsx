import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, panel, size, space, type } from '../../constants/theme';
import { useSheet, useTools } from '../../hooks/calculatorContext';
import { useFittedFont } from '../../hooks/useFittedFont';
import { programNote } from '../../utils/form/text';
import { Button } from '../ui/Button';
import { Copy } from '../ui/icons';
import { SettingChoice } from '../form/SettingChoice';

const FIT = { min: 13, max: type.program.fontSize, padding: 2 * space.md };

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
  const blocks = text.slice(commentsEnd).split('\n');
  const { fontSize, columns, onLayout } = useFittedFont(
    Math.max(...blocks.map(({ length }) => length)),
    FIT,
  );
  // A block that must still wrap is tinted, so that its tail is not typed in as a block of its own.
  const body = blocks.flatMap((block, index) => [
    index > 0 && '\n',
    block.length > columns ? (
      <Text key={index} style={styles.wrapped}>
        {block}
      </Text>
    ) : (
      block
    ),
  ]);
  return (
    <View style={styles.panel}>
      <ProgramTop id={id} title={title} />
      <Text testID={`program-${id}`} style={[styles.code, { fontSize }]} onLayout={onLayout}>
        <Text style={styles.comments}>{text.slice(0, commentsEnd)}</Text>
        {body}
      </Text>
    </View>
  );
});

export function Programs() {
  const { display } = useTools();
  const programs = useSheet()?.programs ?? [];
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
    borderColor: colors.divider,
  },
  title: { ...type.heading, flex: 1 },
  copy: { minHeight: size.target, paddingHorizontal: space.md },
  code: { ...type.program, padding: space.md },
  wrapped: { backgroundColor: colors.accentSurface },
  comments: { fontSize: 12, color: colors.textMuted },
});

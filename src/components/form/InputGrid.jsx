import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { panel, space, type } from '../../constants/theme';
import { useFormValue, useSession } from '../../hooks/formContext';
import { dueError } from '../../utils/form/activeField';
import { Expander } from '../ui/Expander';
import { Notice } from '../ui/Notice';
import { NameField } from '../ui/TextField';
import { ChoiceInput } from './ChoiceInput';
import { Cell, Grid } from './Grid';
import { NumberField } from './NumberField';
import { RowList } from './RowList';

function NameInput({ input: { id }, testID }) {
  const session = useSession();
  const { text, error } = useFormValue(state => ({
    text: state.evaluation.partsById.get(id).text,
    error: dueError(state, id) && state.display.message(dueError(state, id)),
  }));
  return (
    <NameField
      testID={testID}
      value={text}
      error={error}
      onFocus={session.closeKeypad}
      onChangeText={typed => session.type(id, typed)}
    />
  );
}

const CONTROLS = {
  number: ({ input }) => <NumberField id={input.id} />,
  choice: ChoiceInput,
  name: NameInput,
  list: RowList,
};

function Hint({ id }) {
  const text = useFormValue(({ display }) => display.t(`hints.${id}`));
  return (
    <Cell half style={styles.hint}>
      <Text style={styles.hintText}>{text}</Text>
    </Cell>
  );
}

const InputCell = memo(function InputCell({ input, nameTestID }) {
  const Control = CONTROLS[input.kind];
  return (
    <>
      <Cell half={(input.kind === 'number' && !input.wide) || input.narrow}>
        <Control input={input} testID={nameTestID} />
      </Cell>
      {input.hint && <Hint id={input.id} />}
    </>
  );
});

function Inputs({ more = false, nameTestID }) {
  const inputs = useFormValue(({ evaluation }) =>
    evaluation.inputs
      .map(({ input }) => input)
      .filter(input => !input.hidden && !input.more === !more),
  );
  return (
    <Grid>
      {inputs.map(input => (
        <InputCell key={input.id} input={input} nameTestID={nameTestID} />
      ))}
    </Grid>
  );
}

/** It stands open while anything in it is set, so that nothing hidden can change a result. */
function More() {
  const session = useSession();
  const { any, moreOpen, moreSet, t } = useFormValue(state => ({
    any: state.evaluation.inputs.some(({ input }) => input.more),
    moreOpen: state.moreOpen,
    moreSet: state.moreSet,
    t: state.display.t,
  }));
  return (
    any && (
      <>
        <View style={styles.more}>
          <Expander
            testID="more"
            title={t('calculator.more')}
            aside={moreSet > 0 && t('calculator.moreSet', { count: moreSet })}
            open={moreOpen}
            onPress={moreSet > 0 ? undefined : session.toggleMore}
          />
        </View>
        {moreOpen && <Inputs more />}
      </>
    )
  );
}

/** While the keypad is open, the readout has this message. */
function FormError() {
  const text = useFormValue(
    ({ evaluation: { formError }, activeId, display }) =>
      activeId === undefined && formError && display.message(formError),
  );
  return text ? <Notice testID="error-form" tone="error" text={text} /> : null;
}

/** Every input of the open form. Each subscribes for itself, so that a key renders only its own. */
export function InputGrid({ nameTestID }) {
  return (
    <>
      <Inputs nameTestID={nameTestID} />
      <More />
      <FormError />
    </>
  );
}

const styles = StyleSheet.create({
  more: panel,
  hint: { justifyContent: 'flex-end', paddingBottom: space.xs },
  hintText: type.caption,
});

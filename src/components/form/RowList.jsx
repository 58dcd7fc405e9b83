import { Fragment, memo, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, panel, size, space, type } from '../../constants/theme';
import { useFormDisplay, useFormValue, useSession } from '../../hooks/formContext';
import { dueError } from '../../utils/form/activeField';
import { raiseShield } from '../../utils/navigation/tapShield';
import { Button, IconButton } from '../ui/Button';
import { Choice } from '../ui/Choice';
import { FieldLabel } from '../ui/FieldFrame';
import { InsertAbove, Plus, Trash } from '../ui/icons';
import { Touch } from '../ui/Touch';
import { Cell, Grid } from './Grid';
import { NumberField } from './NumberField';
import { PartError } from './PartError';

const rowIn = ({ evaluation }, list, index) => evaluation.partsById.get(list.id)?.rows[index];

/** After such an action, another control lies under the finger. */
const movingRows = action => () => {
  raiseShield('form');
  action();
};

function RowEditor({ list, index, id, fieldIds }) {
  const session = useSession();
  const { t } = useFormDisplay();
  const option = useFormValue(state => rowIn(state, list, index)?.option);
  return (
    <View style={styles.editor}>
      <Grid>
        {list.columns.map((column, at) => (
          <Fragment key={column.id}>
            <Cell half>
              <NumberField id={fieldIds[at]} />
            </Cell>
            {!column.symbol && (
              <Cell half>
                <FieldLabel label=" " />
                <Choice
                  tall
                  testID={`choice-${id}`}
                  label={t(`labels.${list.rowId}Columns.${column.id}`)}
                  options={list.rowOptions.map(value => ({
                    value,
                    label: t(`options.${list.id}.${value}`),
                  }))}
                  value={option}
                  onChoose={value => session.chooseInRow(list, index, value)}
                />
              </Cell>
            )}
          </Fragment>
        ))}
      </Grid>
    </View>
  );
}

function RowSummary({ list, index }) {
  const { summary, invalid, t } = useFormValue(state => {
    const row = rowIn(state, list, index);
    const wrong = row?.fields.some(({ id }) => dueError(state, id));
    return { summary: row?.summary, invalid: wrong, t: state.display.t };
  });
  return (
    <Text style={[styles.summary, !summary && styles.blank, invalid && styles.invalid]}>
      {summary || t('calculator.blankRow')}
    </Text>
  );
}

/** Only a row with an error subscribes for each of its fields, so a long list stays cheap. */
function RowErrors({ fieldIds }) {
  const wrong = useFormValue(state => fieldIds.filter(id => dueError(state, id)));
  return (
    wrong.length > 0 && (
      <View style={styles.errors}>
        {wrong.map(id => (
          <PartError key={id} id={id} />
        ))}
      </View>
    )
  );
}

const Row = memo(function Row({ list, index, open, canInsert, canDelete }) {
  const session = useSession();
  const { t } = useFormDisplay();
  const id = `${list.rowId}-${index + 1}`;
  const fieldIds = list.columns.map(column => `${id}-${column.id}`);
  return (
    <View style={[styles.row, open && styles.open]}>
      <View style={styles.top}>
        <Touch
          testID={id}
          namedByText
          aria-expanded={open}
          onPress={movingRows(() => session.activate(fieldIds[0]))}
          style={styles.opener}
        >
          <Text style={styles.number}>{index + 1}</Text>
          <RowSummary list={list} index={index} />
        </Touch>
        {open && canInsert && (
          <IconButton
            testID={`insert-${id}`}
            icon={InsertAbove}
            label={t('calculator.insertRow')}
            onPress={movingRows(() => session.insertRow(list, index))}
          />
        )}
        {open && canDelete && (
          <IconButton
            testID={`delete-${id}`}
            icon={Trash}
            label={t('calculator.deleteRow')}
            onPress={movingRows(() => session.deleteRow(list, index))}
          />
        )}
      </View>
      {open ? <RowEditor {...{ list, index, id, fieldIds }} /> : <RowErrors fieldIds={fieldIds} />}
    </View>
  );
});

/** A list's rows, one line each. The one last edited stands open, with its fields. */
export function RowList({ input: list }) {
  const session = useSession();
  const { label, count, activeRow, t } = useFormValue(({ evaluation, activeId, display }) => ({
    label: evaluation.partsById.get(list.id)?.label,
    count: evaluation.partsById.get(list.id)?.rows.length ?? 0,
    activeRow:
      activeId === undefined ? undefined : (evaluation.partsById.get(activeId)?.row?.index ?? -1),
    t: display.t,
  }));
  const [lastRow, setLastRow] = useState(activeRow);
  if (activeRow !== undefined && activeRow !== lastRow) {
    setLastRow(activeRow);
  }
  return (
    <>
      <FieldLabel label={label} />
      <View style={styles.list}>
        {Array.from({ length: count }, (_, index) => (
          <Row
            key={index}
            {...{ list, index }}
            open={index === (activeRow ?? lastRow)}
            canInsert={count < list.max}
            canDelete={count > 1}
          />
        ))}
        <Button
          testID={`add-${list.rowId}`}
          icon={Plus}
          title={t('calculator.addRow')}
          disabled={count >= list.max}
          onPress={movingRows(() => session.insertRow(list, count))}
          style={styles.add}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { ...panel, borderColor: colors.border, overflow: 'hidden' },
  row: { borderBottomWidth: 1, borderColor: colors.divider },
  open: { backgroundColor: colors.accentSurface },
  top: { flexDirection: 'row' },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
  },
  number: { ...type.heading, minWidth: space.lg },
  summary: { ...type.strong, flex: 1 },
  blank: { ...type.label, fontWeight: '400' },
  invalid: { color: colors.error },
  errors: { paddingHorizontal: space.md, paddingBottom: space.sm },
  editor: { padding: space.sm, paddingTop: 0 },
  add: { minHeight: size.target, borderWidth: 0, borderRadius: 0 },
});

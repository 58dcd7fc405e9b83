import { memo, useCallback, useRef, useState } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { space, type } from '../../constants/theme';
import { optionLabel } from '../../utils/form/readInputs';
import { Choice } from '../ui/Choice';
import { FieldLabel } from '../ui/FieldFrame';
import { NumberField } from './NumberField';
import { Picker } from './Picker';

function ChoiceInput({ input, label, options, option, display, actions }) {
  return (
    <Choice
      testID={`choice-${input.id}`}
      label={label}
      options={options.map(each => ({
        value: each.value,
        label: optionLabel(input, each, display),
      }))}
      value={option.value}
      onChoose={value =>
        actions.choose(
          input,
          options.find(each => each.value === value),
        )
      }
    />
  );
}

const Cell = memo(function Cell({ register, Gauge, ...props }) {
  const { input, label, display } = props;
  const ref = useCallback(field => register(input.id, field), [register, input.id]);
  // Where two will not fit with room for their digits, each takes a row.
  const minWidth = (input.signed ? 170 : 125) * useWindowDimensions().fontScale;
  const half = (input.kind === 'field' && !input.wide) || input.narrow;
  return (
    <>
      <View style={[styles.cell, half && styles.half, half && { minWidth }]}>
        {input.kind === 'field' && <NumberField {...props} ref={ref} />}
        {input.kind !== 'field' && !input.implied && <FieldLabel label={label} />}
        {input.kind === 'choice' && <ChoiceInput {...props} />}
        {input.kind === 'picker' && <Picker {...props} />}
        {Gauge && <Gauge option={props.option} />}
      </View>
      {input.hint && (
        <View style={[styles.cell, styles.half, styles.hint, { minWidth }]}>
          <Text style={styles.hintText}>{display.t(`hints.${input.id}`)}</Text>
        </View>
      )}
    </>
  );
});

/** Lays out what `readInputs` gave. Each cell gets plain props, so only the one typed in renders. */
export function InputGrid({ inputs, display, actions, gauges }) {
  const [fields] = useState(() => new Map());
  const register = useCallback(
    (id, field) => {
      fields.set(id, field);
    },
    [fields],
  );
  const order = useRef();
  order.current = inputs.filter(({ input }) => input.kind === 'field').map(({ input }) => input.id);
  const focusNext = useCallback(
    id => fields.get(order.current[order.current.indexOf(id) + 1]).focus(),
    [fields],
  );
  return (
    <View style={styles.grid}>
      {inputs.map(({ input, label, text, defaultText, error, waitFor, options, option }) => (
        <Cell
          key={input.id}
          {...{
            input,
            label,
            text,
            defaultText,
            waitFor,
            options,
            option,
            display,
            actions,
            register,
          }}
          Gauge={gauges?.[input.gauge]}
          error={error && display.message(error)}
          onNext={input.id === order.current.at(-1) ? undefined : focusNext}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, marginHorizontal: -space.xs },
  cell: { width: '100%', paddingHorizontal: space.xs },
  half: { width: '50%', flexGrow: 1 },
  hint: { justifyContent: 'flex-end', paddingBottom: space.xs },
  hintText: type.caption,
});

import { StyleSheet, Text } from 'react-native';
import { colors, fieldBox, size, space, type } from '../../constants/theme';
import { useFormValue, useSession } from '../../hooks/formContext';
import { optionLabel } from '../../utils/form/kinds/choice';
import { Choice } from '../ui/Choice';
import { FieldLabel } from '../ui/FieldFrame';
import { ChevronDown } from '../ui/icons';
import { Touch } from '../ui/Touch';
import { useFormOptions } from './FormProvider';
import { PartError } from './PartError';

/** Shows the chosen one of a long list, and opens that list. */
function Picker({ input, label, option, display }) {
  const { openPicker, gauges } = useFormOptions();
  const text = option ? optionLabel(input, option, display) : display.t('calculator.choose');
  const Gauge = gauges?.[input.gauge];
  return (
    <>
      <Touch
        testID={`picker-${input.id}`}
        label={`${label}: ${text}`}
        onPress={() => openPicker(input.id)}
        style={styles.box}
      >
        <Text numberOfLines={2} style={[styles.chosen, (!option || option.blank) && styles.blank]}>
          {text}
        </Text>
        <ChevronDown aria-hidden size={size.icon} color={colors.textMuted} />
      </Touch>
      {Gauge && <Gauge option={option} />}
    </>
  );
}

function Options({ input, label, options, option, display }) {
  const session = useSession();
  return (
    <Choice
      testID={`choice-${input.id}`}
      label={label}
      options={options.map(each => ({ ...each, label: optionLabel(input, each, display) }))}
      value={option?.value}
      onChoose={value =>
        session.choose(
          input.id,
          options.find(each => each.value === value),
        )
      }
      tall={input.narrow && input.labelled}
    />
  );
}

export function ChoiceInput({ input }) {
  const state = useFormValue(({ evaluation, display }) => {
    const { label, options = [], option } = evaluation.partsById.get(input.id) ?? {};
    return { label, options, option, display };
  });
  const Control = input.picker ? Picker : Options;
  return (
    <>
      {(input.picker || input.labelled || input.more) && <FieldLabel label={state.label} />}
      <Control input={input} {...state} />
      <PartError id={input.id} />
    </>
  );
}

const styles = StyleSheet.create({
  box: { ...fieldBox, minHeight: size.field + 2, paddingLeft: space.md, paddingRight: space.sm },
  chosen: { ...type.picked, flex: 1 },
  blank: { ...type.body, fontWeight: '400', color: colors.textPlaceholder },
});

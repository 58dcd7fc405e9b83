import { memo } from 'react';
import { Text } from 'react-native';
import { useFormValue } from '../../hooks/formContext';

export const rowOf = (sheet, id) => sheet?.rows.find(row => row.id === id);

// A degree sign would be lost in the unit's smaller type.
const inLargeType = ({ value, suffix }) => value + (suffix === '°' ? suffix : '');

/** Bare text, which is all that a key renders of a result. */
function Digits({ id }) {
  return useFormValue(({ evaluation }) => {
    const row = rowOf(evaluation.sheet, id);
    return row ? inLargeType(row) : '';
  });
}

/** One result with its unit, or blank while there is none. Only the readout or its row has the test id. */
export const ResultValue = memo(function ResultValue({
  id,
  inReadout = false,
  unitStyle,
  ...props
}) {
  const { named, suffix } = useFormValue(({ evaluation: { sheet } }) => {
    const row = rowOf(sheet, id);
    return {
      named: Boolean(row) && sheet.headline.includes(row) === inReadout,
      suffix: row?.suffix === '°' ? '' : row?.suffix,
    };
  });
  return (
    <Text {...props} testID={named ? `result-${id}` : undefined}>
      <Digits id={id} />
      <Text style={unitStyle}>{suffix}</Text>
    </Text>
  );
});

import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { useFormDisplay, useFormValue } from '../../hooks/formContext';
import { dueError } from '../../utils/form/activeField';
import { SCENES } from './scenes';
import { Canvas, Picture, useMeasuredSize } from './Sketch';

/**
 * A scene's `dimensions` each have an input's `id`, path data `d` and `spots` for a label. One with no
 * input on show is dropped, unless it has a `name`. A `quiet` one draws its line only while active.
 */
function labelledDimensions(dimensions, state) {
  const { evaluation, activeId, display } = state;
  return dimensions.flatMap(dimension => {
    const { input, value, isSet } = evaluation.partsById.get(dimension.id) ?? {};
    const active = dimension.id === activeId;
    if (input ? input.more && !isSet && !active : !dimension.name) {
      return [];
    }
    const number = value === undefined ? '' : display.exact(value, input.quantity);
    const symbol = number && input.quantity === 'taper' ? '' : (dimension.name ?? input.symbol);
    const text = `${symbol} ${number}${number && input.quantity === 'angle' ? '°' : ''}`.trim();
    return [
      {
        ...dimension,
        text,
        tone: dueError(state, dimension.id) ? 'wrong' : active ? 'active' : 'strong',
      },
    ];
  });
}

/** The row being edited, and any row at fault. */
function rowMarks({ rowMark }, state) {
  const { evaluation, activeId } = state;
  const wrong = evaluation.parts.find(
    ({ row, error, id }) => row && error && dueError(state, id),
  )?.row;
  const active = evaluation.partsById.get(activeId)?.row;
  return [
    [active?.id === wrong?.id ? undefined : active, 'active'],
    [wrong, 'wrong'],
  ].flatMap(([row, tone]) => {
    const mark = row && rowMark?.(row.id);
    return mark ? [{ ...mark, text: String(row.index + 1), tone }] : [];
  });
}

function LivePicture({ size }) {
  const state = useFormValue(each => each);
  const { calculator, evaluation, lastValues, display, typing } = state;
  const kept = useRef();
  // A value that cannot be read yet leaves the shape as it was.
  const halfTyped = typing && evaluation.parts.some(({ error, blamed }) => error && !blamed);
  if (kept.current?.size !== size || (kept.current.evaluation !== evaluation && !halfTyped)) {
    const drawing = calculator.draw(evaluation.values, lastValues);
    kept.current = { size, evaluation, scene: SCENES[drawing.kind](drawing, size) };
  }
  const { scene } = kept.current;
  const labels = [...rowMarks(scene, state), ...labelledDimensions(scene.dimensions, state)];
  const lines = wanted =>
    labels
      .filter(wanted)
      .map(({ d }) => d)
      .join('');
  const paths = {
    ...scene.paths,
    dimension: lines(({ tone, quiet }) => tone === 'strong' && !quiet),
    active: lines(({ tone }) => tone === 'active'),
    wrong: lines(({ tone }) => tone === 'wrong'),
  };
  const note = {
    text: display.t('calculator.notToScale'),
    spots: [{ x: 0, y: scene.airBelow ? size.height : 0, side: 1 }],
  };
  return (
    <Picture
      scene={{ ...scene, paths, labels: scene.stretched ? [...labels, note] : labels }}
      size={size}
    />
  );
}

/** A calculator's drawing, with each input's dimension on it. With no `height`, it fills its parent's. */
export function Drawing({ width, height }) {
  const { t } = useFormDisplay();
  const [size, onLayout] = useMeasuredSize({ width, height: height ?? width / 2 });
  return (
    <Canvas
      label={t('calculator.drawing')}
      size={size}
      onLayout={onLayout}
      style={[styles.canvas, height ? { height } : styles.fill]}
    >
      <LivePicture size={size} />
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    overflow: 'hidden',
  },
  fill: { flex: 1 },
});

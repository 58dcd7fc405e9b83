import { StyleSheet } from 'react-native';
import { useFormValue } from '../../hooks/formContext';
import { Card } from '../ui/Card';
import { SCENES } from './scenes';
import { Canvas, Picture, useMeasuredSize } from './Sketch';

const EXPECTED = { width: 320, height: 200 };

/** It keeps its last picture through a half-typed value, and is blank after that. */
function LivePicture({ size }) {
  const { display, ...chart } = useFormValue(({ steadySheet, display: shown }) => ({
    ...steadySheet?.chart,
    display: shown,
  }));
  return chart.kind && <Picture scene={SCENES[chart.kind](chart, size, display)} size={size} />;
}

/** A picture among the results. */
export function Chart() {
  const title = useFormValue(
    ({ lastSheet, display }) => lastSheet?.chart && display.t('chart.title'),
  );
  const [size, onLayout] = useMeasuredSize(EXPECTED);
  return title ? (
    <Card title={title}>
      <Canvas label={title} size={size} onLayout={onLayout} style={styles.canvas}>
        <LivePicture size={size} />
      </Canvas>
    </Card>
  ) : null;
}

const styles = StyleSheet.create({ canvas: { height: EXPECTED.height, overflow: 'hidden' } });

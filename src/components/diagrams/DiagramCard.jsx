import { Card } from '../ui/Card';
import { Canvas } from './canvas';

export function DiagramCard({
  display: { t },
  title = t('calculator.diagram'),
  stretched,
  children,
}) {
  return (
    <Card testID="diagram" title={title} aside={stretched && t('calculator.notToScale')}>
      <Canvas label={title}>{children}</Canvas>
    </Card>
  );
}

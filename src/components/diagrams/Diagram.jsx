import { useEvaluation, useTools } from '../../hooks/calculatorContext';
import { ProfileDiagram } from './ProfileDiagram';
import { RpmChart } from './RpmChart';

const KINDS = { rpmChart: RpmChart, profile: ProfileDiagram };

export function Diagram() {
  const { display } = useTools();
  const diagram = useEvaluation().sheet?.diagram;
  const Drawing = KINDS[diagram?.kind];
  return Drawing && <Drawing {...diagram} display={display} />;
}

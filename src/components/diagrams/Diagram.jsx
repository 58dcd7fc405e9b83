import { useSheet, useTools } from '../../hooks/calculatorContext';
import { HolesDiagram } from './HolesDiagram';
import { ProfileDiagram } from './ProfileDiagram';
import { RpmChart } from './RpmChart';
import { TriangleDiagram } from './TriangleDiagram';

const KINDS = {
  rpmChart: RpmChart,
  profile: ProfileDiagram,
  triangle: TriangleDiagram,
  holes: HolesDiagram,
};

export function Diagram() {
  const { display } = useTools();
  const diagram = useSheet()?.diagram;
  const Drawing = KINDS[diagram?.kind];
  return Drawing && <Drawing {...diagram} display={display} />;
}

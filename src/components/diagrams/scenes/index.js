import { contourScene } from './contour';
import { fitScene } from './fit';
import { holesScene, polygonScene } from './roundThings';
import { rpmChartScene } from './rpmChart';
import { threadFormScene } from './threadForm';
import { triangleScene } from './triangle';

/** By the `kind` of a drawing or a chart. Each takes that, a size in dp and the display. */
export const SCENES = {
  contour: contourScene,
  triangle: triangleScene,
  holes: holesScene,
  polygon: polygonScene,
  rpmChart: rpmChartScene,
  threadForm: threadFormScene,
  fit: fitScene,
};

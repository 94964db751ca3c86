import type { Pixels } from '../types';
import { toGradients, type Gradients } from './gradients';
import { toPatches, type Patches } from './patches';
import { toPlanes, type Planes } from './planes';
import { traceEdges } from './trace';

/** All that is measured once for a photo, at the working size. */
export interface Survey {
  planes: Planes;
  patches: Patches;
  gradients: Gradients;
  traces: number[][];
  marks: Uint8Array;
}

export function surveyPhoto(photo: Pixels): Survey {
  const planes = toPlanes(photo);
  const gradients = toGradients(planes);
  return { planes, patches: toPatches(planes), gradients, ...traceEdges(planes, gradients) };
}

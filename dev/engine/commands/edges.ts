import { detectEdges } from '@/engine/edges/detect';
import type { Command } from '../command';

export const detect: Command = async ([{ bytes }]) => {
  const { corners, confidence } = await detectEdges({ image: bytes });
  return { corners: corners.map(({ x, y }) => [x, y]), confidence };
};

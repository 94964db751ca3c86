export { detectEdges } from './detect';

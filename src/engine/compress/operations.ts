export { fitToSize } from './fit-to-size';

export { drawPageForScreen } from './screen';
export { closeSession, measurePages, openSession } from './sessions';
export { warmUpDrawing } from './warm-up';

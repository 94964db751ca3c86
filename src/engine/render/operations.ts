export { drawPageForScreen } from './screen';
export { closeSession, openSession } from './sessions';
export { warmUpDrawing } from './warm-up';

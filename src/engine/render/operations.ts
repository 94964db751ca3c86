export { drawPageForScreen } from './screen';
export { closeSession, openSession } from './sessions';

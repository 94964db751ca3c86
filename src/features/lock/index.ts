export { LockGate } from './components/LockGate';

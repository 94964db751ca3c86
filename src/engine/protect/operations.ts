export { addProtection, removeProtection } from './protect';

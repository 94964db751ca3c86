export { packBilevel } from './bilevel';
export { checkPhoto, inspectPhoto } from './inspect-photo';
export { measureLighting } from './lighting';
export { writeScan } from './write-scan';

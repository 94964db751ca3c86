export const SIGNATURES_SCHEMA = '';

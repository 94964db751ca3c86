export const LISTEN_SCHEMA = '';

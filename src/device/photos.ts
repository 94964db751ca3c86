export const photos = undefined;

export const speech = undefined;

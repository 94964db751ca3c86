export const imaging = undefined;

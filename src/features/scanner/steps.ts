/** Each works on the current page, if it works on one. */
export type Step = 'capture' | 'retake' | 'review' | 'crop' | 'order';

/** Without `pageId`, the current page stays current. */
export type GoTo = (step: Step, pageId?: string) => void;

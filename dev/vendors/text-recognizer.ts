import type { TextRecognizer } from '@/services/contracts/text-recognizer';

export const textRecognizer: TextRecognizer = { recognize: async () => '' };

import type { PdfSource } from '@/engine/types';

export interface CommandInput extends PdfSource {
  name: string;
}

/** The result's `bytes`, if it has any, go to the job's output file. Everything else is printed. */
export type Command<Fields = unknown> = (inputs: CommandInput[], fields: Fields) => Promise<object>;

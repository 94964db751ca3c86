import { redactPdf } from '@/engine/redact/redact';
import type { Command } from '../command';

export const redact: Command<{ phrase: string }> = ([source], { phrase }) =>
  redactPdf({ source, boxes: [], phrases: [phrase] });

import type { Permissions } from '@/domain/passwords';
import { protectPdf, unprotectPdf } from '@/engine/protect/protect';
import type { Command } from '../command';

export const protect: Command<{ password: string; allow: Permissions }> = ([source], fields) =>
  protectPdf({ source, ...fields });

export const unprotect: Command = ([source]) => unprotectPdf({ source });

import type { Permissions } from '@/domain/passwords';
import { addProtection, removeProtection } from '@/engine/protect/protect';
import type { Command } from '../command';

export const protect: Command<{ password: string; allow: Permissions }> = ([source], fields) =>
  addProtection({ source, ...fields });

export const unprotect: Command = ([source]) => removeProtection({ source });

import type { Language } from '@/domain/languages';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { pt } from './pt';
import { ru } from './ru';
import { tr } from './tr';

export const resources: Record<Language, typeof en> = { en, tr, de, fr, it, es, pt, ru };

import type { ToolTerms } from '@/domain/access';
import type { DocumentRecord } from '@/domain/document';
import type { ToolId } from '@/domain/routes';
import type { IconName } from './icons';
import { TILE_COLORS } from './theme';

export const CATEGORIES = {
  security: { icon: 'shield', color: TILE_COLORS.violet },
  scan: { icon: 'camera', color: TILE_COLORS.green },
  pages: { icon: 'layers', color: TILE_COLORS.blue },
  sign: { icon: 'pen-tool', color: TILE_COLORS.red },
  toPdf: { icon: 'file-plus', color: TILE_COLORS.purple },
  fromPdf: { icon: 'external-link', color: TILE_COLORS.orange },
  details: { icon: 'info', color: TILE_COLORS.cyan },
} satisfies Record<string, { icon: IconName; color: string }>;

type CategoryId = keyof typeof CATEGORIES;

export interface Tool extends ToolTerms {
  category: CategoryId;
  icon: IconName;
  /** Set for a tool that works on one document: whether it has anything to do for this one. */
  suits?(document: DocumentRecord): boolean;
}

const always = (): boolean => true;

/** The one catalogue, in the order that screens list it. Names and captions are in the `tools` strings. */
export const TOOLS: Record<ToolId, Tool> = {
  protect: { category: 'security', icon: 'lock', meter: 'securityOps', suits: always },
  unprotect: { category: 'security', icon: 'unlock', suits: ({ isEncrypted }) => isEncrypted },
  watermark: { category: 'security', icon: { material: 'watermark' }, meter: 'securityOps', suits: always },
  stamp: { category: 'security', icon: { material: 'stamper' }, meter: 'securityOps', suits: always },
  redact: { category: 'security', icon: 'eye-off', meter: 'securityOps', suits: always },
  hiddenData: { category: 'security', icon: 'wind', isEarlyAccess: true, suits: always },
  scan: { category: 'scan', icon: 'maximize', meter: 'scansSaved' },
  idCard: { category: 'scan', icon: 'credit-card', meter: 'scansSaved' },
  merge: { category: 'pages', icon: { material: 'merge' } },
  split: { category: 'pages', icon: 'scissors', suits: always },
  organize: { category: 'pages', icon: 'grid', suits: always },
  fitToSize: { category: 'pages', icon: 'minimize-2', suits: always },
  sign: { category: 'sign', icon: 'pen-tool', suits: always },
  imagesToPdf: { category: 'toPdf', icon: 'image' },
  textToPdf: { category: 'toPdf', icon: 'type' },
  toImages: { category: 'fromPdf', icon: 'image', suits: always },
  listen: { category: 'fromPdf', icon: 'headphones', suits: always },
  metadata: { category: 'details', icon: 'tag', suits: always },
};

export const TOOL_IDS = Object.keys(TOOLS) as ToolId[];
export const CATEGORY_IDS = Object.keys(CATEGORIES) as CategoryId[];

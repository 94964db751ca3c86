import { compress } from '@/features/compress';
import { convert } from '@/features/convert';
import { files } from '@/features/files';
import { listen } from '@/features/listen';
import { pages } from '@/features/pages';
import { paywall } from '@/features/paywall';
import { protect } from '@/features/protect';
import { redact } from '@/features/redact';
import { scanner } from '@/features/scanner';
import { search } from '@/features/search';
import { settings } from '@/features/settings';
import { sign } from '@/features/sign';
import { transfer } from '@/features/transfer';
import { trash } from '@/features/trash';
import { viewer } from '@/features/viewer';
import { watermark } from '@/features/watermark';
import type { Feature } from '@/services/navigation';

export const FEATURES: Feature[] = [
  compress,
  convert,
  files,
  listen,
  pages,
  paywall,
  protect,
  redact,
  scanner,
  search,
  settings,
  sign,
  transfer,
  trash,
  viewer,
  watermark,
];

import { fromBase64 } from '@exodus/bytes/base64.js';
import { AppError } from '@/domain/errors';
import type { Quad } from '@/domain/geometry';
import type { ScanFilter } from '@/domain/scan';
import { planPage, layOutSheets } from '@/domain/scan-layout';
import { packBilevel } from '@/engine/scan/bilevel';
import { checkPhoto } from '@/engine/scan/inspect-photo';
import { measureLighting } from '@/engine/scan/lighting';
import { writeScan } from '@/engine/scan/write-scan';
import { recipeFor, SMALL_PHOTO } from '@/services/scans/recipe';
import type { Command } from '../command';

interface ScanFields {
  corners: [x: number, y: number][];
  filter: ScanFilter;
}

export const scan: Command<ScanFields> = async ([{ bytes }], { corners, filter }) => {
  await checkPhoto({ image: bytes });
  // Only this command pays for loading Skia.
  const imaging = (await import('../node-imaging')).nodeImaging(() => bytes);
  const small = await imaging.shrinkPhoto('photo', SMALL_PHOTO);
  if (!small) throw new AppError('damagedImage');

  const quad = corners.map(([x, y]) => ({ x, y })) as Quad;
  const page = { photoSize: small.original, corners: quad, rotation: 0, side: 'none', filter } as const;
  const plan = planPage(page, 'a4');
  const lighting = await measureLighting({ image: fromBase64(small.base64), corners: plan.corners, isCard: false });
  const parts = { page, plan, lighting: filter === 'original' ? null : lighting, purposeLines: [] };
  const print = await imaging.drawPage('photo', recipeFor(parts, 'print'));
  if (!print) throw new AppError('damagedImage');

  const jpeg = fromBase64(print.base64);
  const image = filter === 'bw' ? await packBilevel({ image: jpeg }) : { jpeg };
  return { bytes: (await writeScan({ sheets: layOutSheets([page], [image], 'a4') })).bytes };
};

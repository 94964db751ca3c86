import { useEffect, useState } from 'react';
import { showFailure } from '@/components/overlay/Toast';
import { ignore } from '@/domain/ignore';
import { jpegUri } from '@/domain/jpeg-uri';
import type { ScanPage } from '@/domain/scan';
import { useRuntime } from '@/services/runtime-context';
import type { Finish } from '@/services/scans/darkroom';
import { GRADES, type Grade } from '@/services/scans/recipe';
import { useFinish } from './use-scan';

/** Prints wait until the user has stopped changing things for this long. */
const SETTLING_MS = 500;

/** A page's picture in each grade in turn, up to `finest`. After an edit, the old picture stays until the first. */
export function usePagePicture(page: ScanPage, finest: Grade): { uri?: string; isCurrent: boolean } {
  const { scanner } = useRuntime();
  const finish = useFinish();
  const [shown, setShown] = useState<{ uri?: string; page?: ScanPage; finish?: Finish }>({});

  useEffect(() => {
    let isWanted = true;
    async function show(grade: Grade): Promise<void> {
      if (!isWanted) return;
      try {
        const picture = await scanner.picture(page, finish, grade);
        if (isWanted) setShown({ uri: jpegUri(picture.base64), page, finish });
        const next = GRADES[GRADES.indexOf(grade) + 1];
        if (grade !== finest) setTimeout(() => void show(next), next === 'print' ? SETTLING_MS : 0);
      } catch (error) {
        if (!isWanted) return;
        setShown({ page, finish });
        if (finest === 'print') showFailure(error);
      }
    }
    void show('thumbnail');
    return () => void (isWanted = false);
  }, [scanner, page, finish, finest]);

  return { uri: shown.uri, isCurrent: shown.page === page && shown.finish === finish };
}

/** Draws the prints while the user looks the pages over, so that Save has little left to do. */
export function usePrintingAhead(pages: ScanPage[]): void {
  const { scanner } = useRuntime();
  const finish = useFinish();
  useEffect(() => {
    let isWanted = true;
    // Save meets any failure again, and reports it.
    setTimeout(async () => {
      for (const page of pages) if (isWanted) await scanner.picture(page, finish, 'print').catch(ignore);
    }, 2 * SETTLING_MS);
    return () => void (isWanted = false);
  }, [scanner, pages, finish]);
}

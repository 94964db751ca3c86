import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showFailure } from '@/components/overlay/Toast';
import type { Scan, ScanMode, ScanPage } from '@/domain/scan';
import { formatDay } from '@/services/formats';
import { usePreferences } from '@/services/preferences';
import { useRuntime } from '@/services/runtime-context';
import type { Finish } from '@/services/scans/darkroom';

export const TOOL_OF_MODE = { document: 'scan', idCard: 'idCard' } as const satisfies Record<ScanMode, string>;

export function useScan(): Scan {
  return useStore(useRuntime().scanner.state);
}

interface ScanEdits {
  edit(changes: Partial<Scan>): void;
  /** A page for which `change` gives nothing stays as it is. */
  editPages(change: (page: ScanPage) => Partial<ScanPage> | false): void;
}

export function useScanEdits(): ScanEdits {
  const { scanner } = useRuntime();
  const edit: ScanEdits['edit'] = (changes) => void scanner.change(changes).catch(showFailure);
  return {
    edit,
    editPages(change) {
      const pages = scanner.state.getState().pages.map((page) => {
        const changes = change(page);
        return changes ? { ...page, ...changes } : page;
      });
      edit({ pages });
    },
  };
}

export function useFinish(): Finish {
  const { t } = useTranslation('scanner');
  const pageSize = usePreferences(({ defaultPageSize }) => defaultPageSize);
  const purpose = useStore(useRuntime().scanner.state, (scan) => scan.purpose);
  const [today] = useState(() => formatDay(new Date()));
  return useMemo(() => {
    const recipient = purpose?.recipient ? t('purpose.onlyFor', { recipient: purpose.recipient }) : '';
    return { pageSize, purposeLines: purpose ? [recipient, purpose.reason, today].filter(Boolean) : [] };
  }, [t, pageSize, purpose, today]);
}

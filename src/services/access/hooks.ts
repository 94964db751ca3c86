import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { TOOL_IDS, TOOLS } from '@/constants/tools';
import { decideAccess, isProAt, type Access } from '@/domain/access';
import type { ToolId } from '@/domain/routes';
import { useRuntime } from '../runtime-context';

export function useIsPro(): boolean {
  return useStore(useRuntime().access.state, ({ entitlement, now }) => isProAt(entitlement, now));
}

/** False for PRO, and in a build that sells nothing. */
export function useCanUpgrade(): boolean {
  const isPro = useIsPro();
  return Boolean(useRuntime().subscription) && !isPro;
}

export function useAccess(tool: ToolId): Access {
  return useStore(
    useRuntime().access.state,
    useShallow((standing) => decideAccess(TOOLS[tool], standing)),
  );
}

/** The catalogue as this user sees it. */
export function useVisibleTools(): ToolId[] {
  const isPro = useIsPro();
  return TOOL_IDS.filter((id) => isPro || !TOOLS[id].isEarlyAccess);
}

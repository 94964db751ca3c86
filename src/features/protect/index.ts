import { documentTool } from '@/components/tool/document-tool';
import type { Feature } from '@/services/navigation';
import { ProtectTool } from './screens/ProtectTool';
import { UnprotectTool } from './screens/UnprotectTool';

export const protect: Feature = {
  screens: { protect: documentTool('protect', ProtectTool), unprotect: documentTool('unprotect', UnprotectTool) },
};

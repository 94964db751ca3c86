import { documentTool } from '@/components/tool/document-tool';
import type { Feature } from '@/services/navigation';
import { MergeScreen } from './screens/MergeScreen';
import { MetadataTool } from './screens/MetadataTool';
import { OrganizeTool } from './screens/OrganizeTool';
import { SplitTool } from './screens/SplitTool';

export const pages: Feature = {
  screens: {
    merge: MergeScreen,
    split: documentTool('split', SplitTool),
    organize: documentTool('organize', OrganizeTool),
    metadata: documentTool('metadata', MetadataTool),
  },
};

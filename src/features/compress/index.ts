import { documentTool } from '@/components/tool/document-tool';
import type { Feature } from '@/services/navigation';
import { FitToSizeTool } from './screens/FitToSizeTool';

export const compress: Feature = { screens: { fitToSize: documentTool('fitToSize', FitToSizeTool) } };

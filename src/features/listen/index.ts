import { documentTool } from '@/components/tool/document-tool';
import type { Feature } from '@/services/navigation';
import { ListenTool } from './screens/ListenTool';

export const listen: Feature = { screens: { listen: documentTool('listen', ListenTool) } };

import { documentTool } from '@/components/tool/document-tool';
import type { Feature } from '@/services/navigation';
import { StampTool } from './screens/StampTool';
import { WatermarkTool } from './screens/WatermarkTool';

export const watermark: Feature = {
  screens: { watermark: documentTool('watermark', WatermarkTool), stamp: documentTool('stamp', StampTool) },
};

import { documentTool } from '@/components/tool/document-tool';
import type { Feature } from '@/services/navigation';
import { ImagesToPdfScreen } from './screens/ImagesToPdfScreen';
import { TextToPdfScreen } from './screens/TextToPdfScreen';
import { ToImagesTool } from './screens/ToImagesTool';

export const convert: Feature = {
  screens: {
    imagesToPdf: ImagesToPdfScreen,
    textToPdf: TextToPdfScreen,
    toImages: documentTool('toImages', ToImagesTool),
  },
};

import { documentTool } from '@/components/tool/document-tool';
import type { Feature } from '@/services/navigation';
import { HiddenDataTool } from './screens/HiddenDataTool';
import { RedactTool } from './screens/RedactTool';

export const redact: Feature = {
  screens: { redact: documentTool('redact', RedactTool), hiddenData: documentTool('hiddenData', HiddenDataTool) },
};

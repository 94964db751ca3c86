import { documentTool } from '@/components/tool/document-tool';
import type { Feature } from '@/services/navigation';
import { SignaturePadScreen } from './screens/SignaturePadScreen';
import { SignTool } from './screens/SignTool';

export { SignaturesTab } from './screens/SignaturesTab';

export const sign: Feature = { screens: { sign: documentTool('sign', SignTool), signaturePad: SignaturePadScreen } };

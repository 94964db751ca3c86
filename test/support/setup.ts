import { provideAssets } from '@/engine/assets';
import { nodeAssets } from '../../dev/engine/node-assets';

provideAssets(nodeAssets);

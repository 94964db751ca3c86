import type Feather from '@expo/vector-icons/Feather';
import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

type FeatherName = keyof typeof Feather.glyphMap;
type MaterialName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Feather's by default. Material supplies the few that it lacks. */
export type IconName = FeatherName | { material: MaterialName };

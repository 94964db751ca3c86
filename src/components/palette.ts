import { createContext, useContext } from 'react';
import { PALETTES, type Palette } from '@/constants/theme';

/** The app root provides the user's theme. The camera screens provide the dark one over it. */
export const PaletteContext = createContext<Palette>(PALETTES.light);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

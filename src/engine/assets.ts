/** Paths are within node_modules. */
export const WASM_FILES = {
  pdfium: '@embedpdf/pdfium/dist/pdfium.wasm',
  jpegDecoder: '@jsquash/jpeg/codec/dec/mozjpeg_dec.wasm',
  jpegEncoder: '@jsquash/jpeg/codec/enc/mozjpeg_enc.wasm',
  png: '@jsquash/png/codec/pkg/squoosh_png_bg.wasm',
} as const;

export const FONT_FILES = {
  regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  bold: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  sans: '@expo-google-fonts/arimo/400Regular/Arimo_400Regular.ttf',
  sansBold: '@expo-google-fonts/arimo/700Bold/Arimo_700Bold.ttf',
  serif: '@expo-google-fonts/tinos/400Regular/Tinos_400Regular.ttf',
  serifBold: '@expo-google-fonts/tinos/700Bold/Tinos_700Bold.ttf',
  serifItalic: '@expo-google-fonts/tinos/400Regular_Italic/Tinos_400Regular_Italic.ttf',
  serifBoldItalic: '@expo-google-fonts/tinos/700Bold_Italic/Tinos_700Bold_Italic.ttf',
  mono: '@expo-google-fonts/cousine/400Regular/Cousine_400Regular.ttf',
} as const;

export type WasmName = keyof typeof WASM_FILES;
export type FontName = keyof typeof FONT_FILES;

export interface AssetSource {
  wasm(name: WasmName): Promise<WebAssembly.Module>;
  font(name: FontName): Promise<Uint8Array>;
}

let source: AssetSource;

/** The engine can fetch nothing, so its host calls this before any operation. */
export function provideAssets(assets: AssetSource): void {
  source = assets;
}

export function loadWasm(name: WasmName): Promise<WebAssembly.Module> {
  return source.wasm(name);
}

export function loadFont(name: FontName): Promise<Uint8Array> {
  return source.font(name);
}

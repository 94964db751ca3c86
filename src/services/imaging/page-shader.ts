import type { SkImage, SkShader } from '@shopify/react-native-skia';
import type { PageRecipe } from '../contracts/imaging';
import type { Own, SkiaKit } from './kit';

/** In pixels of the page. About half a stroke of small print. */
const SHARPENING_RADIUS = 1.4;

// What is transparent, or outside the photo, comes out white.
const CROP = `
uniform shader photo;
uniform float2 pageSize;
uniform float2 photoSize;
uniform float3x3 toPhoto;

half3 photoAt(float2 spot) {
  half4 color = photo.eval(spot);
  return color.rgb + (1 - color.a);
}

half3 filtered(float2 spot, float2 onPage);

half4 main(float2 position) {
  float2 onPage = position / pageSize;
  float3 ray = float3(onPage, 1) * toPhoto;
  float2 inPhoto = ray.xy / ray.z;
  return inPhoto == saturate(inPhoto) ? half4(filtered(inPhoto * photoSize, onPage), 1) : half4(1);
}`;

const ORIGINAL = `${CROP}
half3 filtered(float2 spot, float2 onPage) {
  return photoAt(spot);
}`;

const TONED = `${CROP}
uniform shader paper;
uniform float2 paperSize;
uniform float reach;
uniform half black, white, boost, saturation, faintestTint, sharpening;

const half3 LUMA = half3(0.299, 0.587, 0.114);
const half GRAIN = 4.0 / 255;

half3 filtered(float2 spot, float2 onPage) {
  half3 gain = 1 / max(paper.eval(onPage * paperSize).rgb, 0.02);
  half3 lit = photoAt(spot) * gain;
  half grey = dot(lit, LUMA);

  float2 across = float2(reach, -reach);
  half3 around = photoAt(spot + reach) + photoAt(spot - reach) + photoAt(spot + across) + photoAt(spot - across);
  half detail = grey - dot(around * gain, LUMA) / 4;
  // Detail within the grain is smoothed away, and stronger detail is sharpened.
  half grain = GRAIN * dot(gain, LUMA);
  half sharp = grey + 0.5 * grain + detail * mix(-0.8, sharpening, smoothstep(grain, 3 * grain, abs(detail)));
  half3 tint = (lit - grey) * saturation * smoothstep(faintestTint, 4 * faintestTint, length(lit - grey));

  half level = saturate((sharp - black) / (white - black));
  return saturate(level - boost * level * level * (1 - level) + tint);
}`;

/** The photo cropped, straightened and filtered. */
export function pageShader(kit: SkiaKit, own: Own, photo: SkImage, recipe: PageRecipe): SkShader {
  'worklet';
  const { Skia, TileMode, FilterMode, MipmapMode } = kit;
  const { size, toPhoto, neededPhotoSide, toning } = recipe;
  const shader = (source: string, images: SkImage[], uniforms: number[]): SkShader =>
    own(
      own(Skia.RuntimeEffect.Make(source)).makeShaderWithChildren(
        [size.width, size.height, photo.width(), photo.height(), ...toPhoto, ...uniforms],
        images.map((image) =>
          own(image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None)),
        ),
      ),
    );
  if (!toning) return shader(ORIGINAL, [photo], []);
  const paper = own(Skia.Image.MakeImageFromEncoded(own(Skia.Data.fromBase64(toning.paper))));
  const reach = (SHARPENING_RADIUS * Math.max(photo.width(), photo.height())) / neededPhotoSide;
  const curve = [toning.black, toning.white, toning.boost, toning.saturation, toning.faintestTint, toning.sharpening];
  return shader(TONED, [photo, paper], [paper.width(), paper.height(), reach, ...curve]);
}

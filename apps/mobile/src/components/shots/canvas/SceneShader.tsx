import { PIVOT_NEARNESS } from '@photovideo/domain'
import {
  ColorShader,
  FilterMode,
  ImageShader,
  MipmapMode,
  Shader,
  Skia,
  type SkImage,
  type SkRuntimeEffect
} from '@shopify/react-native-skia'
import { useMemo, type ReactElement } from 'react'
import type { DerivedValue } from 'react-native-reanimated'
import type { SceneUniforms } from '../model/film'
import type { Footage } from '../state/useShotPhoto'

const DEPTH_STEPS = 14
const PIVOT = PIVOT_NEARNESS.toFixed(3)

/** The projection of `CameraView`, searched from near to far as the renderer searches it. */
const SCENE = `
uniform shader photo;
uniform shader depth;
uniform float2 frame;
uniform float4 view;
uniform float3 motion;
uniform float4 red;
uniform float4 green;
uniform float4 blue;
uniform float vignette;
uniform float weight;

float2 project(float2 uv, float nearness) {
  float k = nearness - ${PIVOT};
  return view.xy + view.zw * (uv * (1.0 - motion.z * k) + motion.xy * k);
}

float firstSurface(float2 uv) {
  float stride = 1.0 / ${DEPTH_STEPS}.0;
  float gapBefore = 0.0;
  for (int step = 0; step <= ${DEPTH_STEPS}; step++) {
    float nearness = 1.0 - float(step) * stride;
    float gap = nearness - depth.eval(project(uv, nearness)).r;
    if (gap <= 0.0) return min(1.0, nearness - stride * gap / max(gapBefore - gap, 0.0001));
    gapBefore = gap;
  }
  return 0.0;
}

half4 main(float2 point) {
  if (weight <= 0.0) return half4(0.0);
  // Past its width the frame repeats, which makes a strip of film.
  float2 uv = fract(point / frame) - 0.5;
  float4 seen = photo.eval(project(uv, firstSurface(uv)));
  float3 onWhite = seen.rgb + 1.0 - seen.a;
  float corner = pow(2.0 * dot(uv, uv), 1.5) * abs(vignette);
  float4 shaded = float4(mix(onWhite, float3(vignette < 0.0 ? 1.0 : 0.0), corner), 1.0);
  float3 graded = saturate(float3(dot(red, shaded), dot(green, shaded), dot(blue, shaded)));
  return half4(half3(graded), 1.0) * weight;
}`

let scene: SkRuntimeEffect | null = null

function sceneEffect(): SkRuntimeEffect {
  scene ??= Skia.RuntimeEffect.Make(SCENE)
  if (!scene) throw new Error('The preview shader did not compile.')
  return scene
}

/** Both pictures are sampled in fractions of themselves, as the camera describes them. */
const IN_FRACTIONS = {
  fit: 'fill',
  x: 0,
  y: 0,
  width: 1,
  height: 1,
  tx: 'clamp',
  ty: 'clamp'
} as const
export const SMOOTH = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear }
const FLAT = `rgb(${Array(3).fill(Math.round(PIVOT_NEARNESS * 255))})`

export function usePicture({ picture }: Footage): SkImage | null {
  return useMemo(
    () => (picture ? Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(picture)) : null),
    [picture]
  )
}

export function useDepth({ depth }: Footage): SkImage | null {
  return useMemo(
    () => (depth ? Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(depth)) : null),
    [depth]
  )
}

interface SceneShaderProps {
  picture: SkImage
  depth?: SkImage | null
  uniforms: SceneUniforms | DerivedValue<SceneUniforms>
}

export function SceneShader({ picture, depth, uniforms }: SceneShaderProps): ReactElement {
  return (
    <Shader source={sceneEffect()} uniforms={uniforms}>
      <ImageShader image={picture} sampling={SMOOTH} {...IN_FRACTIONS} />
      {depth ? <ImageShader image={depth} {...IN_FRACTIONS} /> : <ColorShader color={FLAT} />}
    </Shader>
  )
}

import { PIVOT_NEARNESS, type Size } from '@photovideo/domain'
import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  createPicture,
  processUniforms,
  type SkImage,
  type SkPicture,
  type SkRuntimeEffect,
  type SkShader
} from '@shopify/react-native-skia'
import { useMemo } from 'react'
import type { SceneUniforms } from '../model/film'
import type { Footage } from '../state/useShotPhoto'
import { SCENE_SHADER } from './sceneShader'

/** The shader, with the photo and the depth that it samples. */
export interface Scene {
  effect: SkRuntimeEffect
  sources: SkShader[]
}

let compiled: SkRuntimeEffect | null = null
/** Several canvases show one photo, and share its pixels for as long as its bytes are held. */
const decoded = new WeakMap<Uint8Array, SkImage | null>()

export function decodePicture(bytes: Uint8Array | undefined): SkImage | null {
  if (!bytes) return null
  if (!decoded.has(bytes)) {
    decoded.set(bytes, Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes)))
  }
  return decoded.get(bytes)!
}

/** Sampled in fractions of itself, as the camera describes a photo. */
function inFractions(image: SkImage, mipmap: MipmapMode): SkShader {
  const matrix = Skia.Matrix().scale(1 / image.width(), 1 / image.height())
  return image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, mipmap, matrix)
}

// Built by hand: on the web, Skia's <ImageShader> mistakes its sampling for a cubic filter's.
function makeScene({ picture, depth }: Footage): Scene | null {
  const photo = decodePicture(picture)
  if (!photo) return null
  compiled ??= Skia.RuntimeEffect.Make(SCENE_SHADER)
  if (!compiled) throw new Error('The preview shader did not compile.')
  const map = depth && Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(depth))
  const nearness = map
    ? inFractions(map, MipmapMode.None)
    : Skia.Shader.MakeColor(Float32Array.of(PIVOT_NEARNESS, PIVOT_NEARNESS, PIVOT_NEARNESS, 1))
  return { effect: compiled, sources: [inFractions(photo, MipmapMode.Linear), nearness] }
}

export function useScene({ picture, depth }: Footage, parallax: boolean): Scene | null {
  const used = parallax ? depth : undefined
  return useMemo(() => makeScene({ picture, depth: used }), [picture, used])
}

export function viewShader({ effect, sources }: Scene, view: SceneUniforms): SkShader {
  'worklet'
  return effect.makeShaderWithChildren(processUniforms(effect, view), sources)
}

/** The sum of these views of the scene, over black. */
export function paintScene(scene: Scene | null, views: SceneUniforms[], size: Size): SkPicture {
  'worklet'
  const bounds = { x: 0, y: 0, ...size }
  return createPicture((canvas) => {
    const paint = Skia.Paint()
    canvas.drawRect(bounds, paint)
    paint.setBlendMode(BlendMode.Plus)
    for (const view of views) {
      if (!scene || view.weight === 0) continue
      paint.setShader(viewShader(scene, view))
      canvas.drawRect(bounds, paint)
    }
    paint.dispose()
  }, bounds)
}

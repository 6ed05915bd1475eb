import { PIVOT_NEARNESS } from '@photovideo/domain'

/** A step of an orbit is then 2 points of the preview, about what near things are grown by. */
const DEPTH_STEPS = 8
const PIVOT = PIVOT_NEARNESS.toFixed(3)

/** The projection of `CameraView`, searched from near to far as the renderer searches it. */
export const SCENE_SHADER = `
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
  // With no parallax every depth lands on the same point, and the search can be spared.
  if (dot(motion, motion) == 0.0) return ${PIVOT};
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
  // Past its width the frame repeats, which makes a strip of film.
  float2 uv = fract(point / frame) - 0.5;
  float4 seen = photo.eval(project(uv, firstSurface(uv)));
  float3 onWhite = seen.rgb + 1.0 - seen.a;
  float outward = 2.0 * dot(uv, uv);
  float corner = outward * sqrt(outward) * abs(vignette);
  float4 shaded = float4(mix(onWhite, float3(vignette < 0.0 ? 1.0 : 0.0), corner), 1.0);
  float3 graded = saturate(float3(dot(red, shaded), dot(green, shaded), dot(blue, shaded)));
  return half4(half3(graded), 1.0) * weight;
}`

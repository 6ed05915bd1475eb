import { PATCH } from './depthModels'
import head from './dinoHead.json'
import { openGraph, type GraphBuilder } from './onnxGraph'
import { openSafetensors, quantiseTransposed } from './tensors'

const WIDTH = 384
const HEADS = 6
const POSITION_GRID = 37
const NORM = { epsilon: 1e-6 }

/** The blocks, from 1, whose outputs describe a patch. Later blocks are never run. */
const TAPPED_BLOCKS = [6, 8, 9, 10]
export const FEATURES = TAPPED_BLOCKS.length * WIDTH

/** DINOv2 Small, with integer matrix products. Returns [1, rows, columns, FEATURES]. */
function addBackbone(graph: GraphBuilder, weights: Buffer): string {
  const { apply, constant, integers } = graph
  const tensor = openSafetensors(weights)
  const stored = (name: string): string => constant(tensor(name).values, tensor(name).shape)
  const affine = (name: string): string[] => [stored(`${name}.weight`), stored(`${name}.bias`)]
  const norm = (x: string, name: string): string =>
    apply('LayerNormalization', [x, ...affine(name)], NORM)
  const linear = (x: string, name: string): string => {
    const matrix = tensor(`${name}.weight`)
    const quantised = quantiseTransposed(matrix)
    const factor = [
      constant(quantised.integers, matrix.shape.toReversed()),
      constant(quantised.scales)
    ]
    return apply('com.microsoft:DynamicQuantizeMatMul', [x, ...factor, '', stored(`${name}.bias`)])
  }
  const addScaled = (x: string, change: string, scale: string): string =>
    apply('Add', [x, apply('Mul', [change, stored(`${scale}.lambda1`)])])

  function block(x: string, name: string): string {
    const normal = norm(x, `${name}.norm1`)
    const projections = ['query', 'key', 'value'].map((part) =>
      linear(normal, `${name}.attention.attention.${part}`)
    )
    const heads = apply('com.microsoft:MultiHeadAttention', projections, { num_heads: HEADS })
    const attention = linear(heads, `${name}.attention.output.dense`)
    const attended = addScaled(x, attention, `${name}.layer_scale1`)
    const hidden = apply('Gelu', [linear(norm(attended, `${name}.norm2`), `${name}.mlp.fc1`)])
    return addScaled(attended, linear(hidden, `${name}.mlp.fc2`), `${name}.layer_scale2`)
  }

  const projection = affine('embeddings.patch_embeddings.projection')
  const patches = apply('Conv', [graph.input, ...projection], { strides: [PATCH, PATCH] })
  const positions = tensor('embeddings.position_embeddings').values
  const grid = constant(positions.subarray(WIDTH), [1, POSITION_GRID, POSITION_GRID, WIDTH])
  const channelsFirst = apply('Transpose', [grid], { perm: [0, 3, 1, 2] })
  // DINOv2 resizes these cubically, which costs a whole block's time; the head is fitted to this.
  const resized = apply('Resize', [channelsFirst, '', '', apply('Shape', [patches])], {
    mode: 'linear'
  })
  const placed = apply('Transpose', [apply('Add', [patches, resized])], { perm: [0, 2, 3, 1] })
  const first = apply('Add', [
    stored('embeddings.cls_token'),
    constant(positions.subarray(0, WIDTH))
  ])
  let tokens = apply('Concat', [first, apply('Reshape', [placed, integers(1, -1, WIDTH)])], {
    axis: 1
  })

  const unscaled = constant(new Float32Array(WIDTH).fill(1))
  const taps: string[] = []
  for (let index = 0; index < Math.max(...TAPPED_BLOCKS); index++) {
    tokens = block(tokens, `encoder.layer.${index}`)
    if (!TAPPED_BLOCKS.includes(index + 1)) continue
    const ofPatches = apply('Slice', [tokens, integers(1), integers(2 ** 31), integers(1)])
    const laidOut = apply('Reshape', [ofPatches, apply('Shape', [placed])])
    taps.push(apply('LayerNormalization', [laidOut, unscaled], NORM))
  }
  return apply('Concat', taps, { axis: 3 })
}

/** The features that the head is fitted to. */
export function dinoFeatureGraph(weights: Buffer): Uint8Array {
  const graph = openGraph()
  return graph.finish(addBackbone(graph, weights))
}

/** Nearness of each patch: a weighted sum of its features, and of how far down the picture it is. */
export function dinoDepthGraph(weights: Buffer): Uint8Array {
  const graph = openGraph()
  const { apply, constant } = graph
  const factors = constant(Float32Array.from(head.features), [FEATURES, 1])
  const sums = apply('MatMul', [addBackbone(graph, weights), factors])
  const map = apply('Transpose', [sums], { perm: [0, 3, 1, 2] })
  const topAndBottom = constant(Float32Array.of(0, head.row), [1, 1, 2, 1])
  const slope = apply('Resize', [topAndBottom, '', '', apply('Shape', [map])], {
    mode: 'linear',
    coordinate_transformation_mode: 'align_corners'
  })
  return graph.finish(apply('Add', [map, slope]))
}

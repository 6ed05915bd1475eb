/** A pinned file on the Hugging Face hub. */
export interface HubFile {
  repository: string
  revision: string
  file: string
  sha256: string
  bytes: number
}

/**
 * Every model takes float32 [1, 3, H, W], with sides in whole patches and ImageNet's mean and
 * deviation, and gives one map in which larger is nearer.
 */
export interface DepthModel {
  id: string
  name: string
  weights: HubFile
  /** How many patches a picture is cut into. */
  patches: number
  /** The side, in input pixels, that one value of the map covers. */
  cell: number
  toOnnx(weights: Buffer): Promise<Uint8Array>
}

export const PATCH = 14

export const DINO: DepthModel = {
  id: 'dinov2-small',
  name: 'DINOv2 Small',
  weights: {
    repository: 'facebook/dinov2-small',
    revision: 'ed25f3a31f01632728cabb09d1542f84ab7b0056',
    file: 'model.safetensors',
    sha256: 'ae1e99fcefd534ed978cdeb8326f08030c96e28b7a81ffcbc98a857c84d14be1',
    bytes: 88_249_960
  },
  patches: 800,
  cell: PATCH,
  toOnnx: async (weights) => (await import('./dinoGraph')).dinoDepthGraph(weights)
}

/** In order of preference. */
export const DEPTH_MODELS: readonly DepthModel[] = [
  {
    id: 'depth-anything-v2-small',
    name: 'Depth Anything V2 Small',
    weights: {
      repository: 'onnx-community/depth-anything-v2-small',
      revision: '4472b7362082ad9968fee890ca0f1e5aca36b93d',
      file: 'onnx/model.onnx',
      sha256: 'afb6a5c28f3b6bf1618c6e43f02073ef9dfdc70e937502d51603e57b0a1df10c',
      bytes: 99_060_839
    },
    patches: 1000,
    cell: 1,
    toOnnx: async (weights) => weights
  },
  DINO
]

import { availableParallelism } from 'node:os'
import type { RgbPixels } from '../planes/pixels'

export interface Network {
  run(pixels: RgbPixels): Promise<{ data: Float32Array; dims: readonly number[] }>
  release(): Promise<void>
}

const MEAN = [0.485, 0.456, 0.406]
const DEVIATION = [0.229, 0.224, 0.225]
/** More threads than the network has attention heads gain little. */
const MOST_THREADS = 6

/**
 * The runtime reads the real environment, and a worker thread's `process.env` is only a copy: call
 * this on the main thread, before any thread loads a network.
 */
export function turnTelemetryOff(): void {
  process.env.ORT_DISABLE_TELEMETRY = '1'
}

function normalise({ width, height, data }: RgbPixels): Float32Array {
  const count = width * height
  const planar = new Float32Array(3 * count)
  for (let channel = 0; channel < 3; channel++) {
    const scale = 1 / (255 * DEVIATION[channel]!)
    const offset = MEAN[channel]! / DEVIATION[channel]!
    for (let i = 0; i < count; i++) {
      planar[channel * count + i] = data[3 * i + channel]! * scale - offset
    }
  }
  return planar
}

/** Running it blocks the calling thread. */
export async function openNetwork(onnx: Uint8Array): Promise<Network> {
  turnTelemetryOff()
  const { InferenceSession, Tensor } = await import('onnxruntime-node')
  const session = await InferenceSession.create(onnx, {
    // The runtime's own count ignores the cores that this process is confined to.
    intraOpNumThreads: Math.min(availableParallelism(), MOST_THREADS),
    // Threads that spin while they wait take their cores from the renderer and the encoder.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
    logSeverityLevel: 3
  })
  return {
    async run(pixels) {
      const input = new Tensor('float32', normalise(pixels), [1, 3, pixels.height, pixels.width])
      const outputs = await session.run({ [session.inputNames[0]!]: input })
      const { data, dims } = outputs[session.outputNames[0]!]!
      return { data: data as Float32Array, dims }
    },
    release: () => session.release()
  }
}

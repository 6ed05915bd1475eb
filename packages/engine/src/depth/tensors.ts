export interface Tensor {
  values: Float32Array
  shape: number[]
}

type Header = Record<string, { shape: number[]; data_offsets: [number, number] }>

/** Looks up the float32 tensors of a verified safetensors file, without copying them. */
export function openSafetensors(file: Buffer): (name: string) => Tensor {
  const dataStart = 8 + Number(file.readBigUInt64LE())
  const header = JSON.parse(file.toString('utf8', 8, dataStart)) as Header
  return (name) => {
    const entry = header[name]
    if (!entry) throw new Error(`The weights have no tensor named ${name}.`)
    const [start, end] = entry.data_offsets
    const offset = file.byteOffset + dataStart + start
    return { values: new Float32Array(file.buffer, offset, (end - start) / 4), shape: entry.shape }
  }
}

/** Seven bits, not eight: on CPUs without VNNI, pairs of 8-bit products overflow their sum. */
const LEVELS = 63

/** An [outputs, inputs] matrix as [inputs, outputs] integers, with a scale for each output. */
export function quantiseTransposed({ values, shape }: Tensor): {
  integers: Int8Array
  scales: Float32Array
} {
  const [outputs, inputs] = shape as [number, number]
  const integers = new Int8Array(values.length)
  const scales = new Float32Array(outputs)
  for (let output = 0; output < outputs; output++) {
    const row = output * inputs
    let largest = 1e-12
    for (let i = 0; i < inputs; i++) {
      const size = Math.abs(values[row + i]!)
      if (size > largest) largest = size
    }
    scales[output] = largest / LEVELS
    const toLevels = LEVELS / largest
    for (let i = 0; i < inputs; i++) {
      // Truncating a positive number rounds several times faster than Math.round.
      integers[i * outputs + output] = ((values[row + i]! * toLevels + 64.5) | 0) - 64
    }
  }
  return { integers, scales }
}

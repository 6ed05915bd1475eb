import { create, toBinary, type MessageInitShape } from '@bufbuild/protobuf'
import {
  AttributeProto_AttributeType as AttributeType,
  ModelProtoSchema,
  TensorProto_DataType as DataType,
  type AttributeProtoSchema,
  type NodeProtoSchema,
  type TensorProtoSchema,
  type ValueInfoProtoSchema
} from 'onnx-buf'

type Attribute = number | string | number[]

/** Operators take and return the names of values. */
export interface GraphBuilder {
  input: string
  constant(values: Float32Array | Int8Array, shape?: number[]): string
  integers(...values: number[]): string
  /** An operator outside the standard set is named with its domain: `com.microsoft:Name`. */
  apply(operator: string, inputs: string[], attributes?: Record<string, Attribute>): string
  finish(output: string): Uint8Array
}

function toAttribute(
  name: string,
  value: Attribute
): MessageInitShape<typeof AttributeProtoSchema> {
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value.map(BigInt) }
  if (typeof value === 'string') return { name, type: AttributeType.STRING, s: Buffer.from(value) }
  if (Number.isInteger(value)) return { name, type: AttributeType.INT, i: BigInt(value) }
  return { name, type: AttributeType.FLOAT, f: value }
}

function floatTensor(name: string, rank?: number): MessageInitShape<typeof ValueInfoProtoSchema> {
  const shape = rank ? { dim: Array.from({ length: rank }, () => ({})) } : undefined
  return {
    name,
    type: { value: { case: 'tensorType', value: { elemType: DataType.FLOAT, shape } } }
  }
}

/** Builds an ONNX model with one four-dimensional input and one output. */
export function openGraph(): GraphBuilder {
  const node: MessageInitShape<typeof NodeProtoSchema>[] = []
  const initializer: MessageInitShape<typeof TensorProtoSchema>[] = []
  const input = 'pixels'

  function store(values: ArrayBufferView, dataType: DataType, shape: number[]): string {
    const name = `constant${initializer.length}`
    const rawData = new Uint8Array(
      values.buffer as ArrayBuffer,
      values.byteOffset,
      values.byteLength
    )
    initializer.push({ name, dataType, dims: shape.map(BigInt), rawData })
    return name
  }

  return {
    input,
    constant: (values, shape = [values.length]) =>
      store(values, values instanceof Int8Array ? DataType.INT8 : DataType.FLOAT, shape),
    integers: (...values) =>
      store(BigInt64Array.from(values, BigInt), DataType.INT64, [values.length]),
    apply(operator, inputs, attributes = {}) {
      const [opType, domain] = operator.split(':').reverse()
      const output = `value${node.length}`
      const attribute = Object.entries(attributes).map((entry) => toAttribute(...entry))
      node.push({ opType, domain, input: inputs, output: [output], attribute })
      return output
    },
    finish(output) {
      const model = create(ModelProtoSchema, {
        irVersion: 10n,
        opsetImport: [{ version: 20n }, { domain: 'com.microsoft', version: 1n }],
        graph: {
          name: 'depth',
          node,
          initializer,
          // Without the input's rank, Resize fails shape inference.
          input: [floatTensor(input, 4)],
          output: [floatTensor(output)]
        }
      })
      return toBinary(ModelProtoSchema, model)
    }
  }
}

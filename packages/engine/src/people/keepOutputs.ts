// A .tflite file is a FlatBuffer. These are the numbers of the fields that are read, in its schema.
const MODEL_SUBGRAPHS = 2
const GRAPH = { tensors: 0, outputs: 2, operators: 3 }
const OPERATOR = { inputs: 1, outputs: 2 }
const TENSOR_SHAPE = 0

const WORD = 4

function follow(file: Buffer, at: number): number {
  return at + file.readUInt32LE(at)
}

/** Where a table's vector starts: with its length, and then a word for each item. */
function vectorOf(file: Buffer, table: number, field: number): number {
  const layout = table - file.readInt32LE(table)
  return follow(file, table + file.readUInt16LE(layout + 4 + 2 * field))
}

function slotsOf(file: Buffer, vector: number): number[] {
  return Array.from({ length: file.readUInt32LE(vector) }, (_, at) => vector + WORD * (at + 1))
}

/**
 * Cuts a model down, in place, to its outputs of these lengths and the operators that lead to them.
 * The runtime would otherwise work out every output, read or not.
 */
export function keepOutputs(file: Buffer, lengths: readonly number[]): void {
  const numbers = (table: number, field: number): number[] =>
    slotsOf(file, vectorOf(file, table, field)).map((slot) => file.readInt32LE(slot))
  const tables = (table: number, field: number): number[] =>
    slotsOf(file, vectorOf(file, table, field)).map((slot) => follow(file, slot))
  const graph = tables(follow(file, 0), MODEL_SUBGRAPHS)[0]!
  const tensors = tables(graph, GRAPH.tensors)

  const outputs = numbers(graph, GRAPH.outputs).filter((tensor) =>
    lengths.includes(numbers(tensors[tensor]!, TENSOR_SHAPE).reduce((all, side) => all * side))
  )
  const needed = new Set(outputs)
  const operators: number[] = []
  for (const operator of tables(graph, GRAPH.operators).reverse()) {
    if (!numbers(operator, OPERATOR.outputs).some((tensor) => needed.has(tensor))) continue
    for (const tensor of numbers(operator, OPERATOR.inputs)) needed.add(tensor)
    operators.unshift(operator)
  }

  const shorten = (field: number, length: number): number[] => {
    const vector = vectorOf(file, graph, field)
    file.writeUInt32LE(length, vector)
    return slotsOf(file, vector)
  }
  for (const [at, slot] of shorten(GRAPH.outputs, outputs.length).entries()) {
    file.writeInt32LE(outputs[at]!, slot)
  }
  for (const [at, slot] of shorten(GRAPH.operators, operators.length).entries()) {
    file.writeUInt32LE(operators[at]! - slot, slot)
  }
}

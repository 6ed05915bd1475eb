import { readFileSync } from 'node:fs'
import { UserFacingError } from '@photovideo/domain'
import { isMap, isNode, isScalar, isSeq, LineCounter, parseDocument, type Node } from 'yaml'

export type Place = PropertyKey[]

export interface Mistake {
  place: Place
  /** What is wrong, and the fix. */
  message: string
}

export interface SourceDocument {
  value: unknown
  /** The error that names each mistake's file, line and setting. */
  refuse(mistakes: Mistake[]): UserFacingError
}

function badFile(message: string): UserFacingError {
  return new UserFacingError('bad_models_file', message)
}

function readText(path: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path))
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException
    if (code === 'ENOENT') throw badFile(`${path}: there is no such file. Check the path.`)
    if (code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
      throw badFile(`${path}: it is not UTF-8 text. Save it again as UTF-8.`)
    }
    throw badFile(`${path}: it cannot be read (${code}). Give the path of a readable file.`)
  }
}

/** Where the setting starts or, if it is missing, the entry that should hold it. */
function offsetOf(root: Node | null, place: Place): number {
  let node: unknown = root
  let offset = root?.range?.[0] ?? 0
  for (const step of place) {
    const pair = isMap(node)
      ? node.items.find(({ key }) => isScalar(key) && String(key.value) === step)
      : undefined
    node = isSeq(node) ? node.items[Number(step)] : pair?.value
    const start = pair?.key ?? node
    if (!isNode(start)) break
    offset = start.range?.[0] ?? offset
  }
  return offset
}

function spell(place: Place): string {
  const steps = place.map((step) => (typeof step === 'number' ? `[${step}]` : `.${String(step)}`))
  return steps.join('').slice(1) || 'the file'
}

/** Reads YAML, or JSON, which is YAML too. Errors quote no line, as one may hold a pasted key. */
export function readDocument(path: string): SourceDocument {
  const lineCounter = new LineCounter()
  const options = { lineCounter, prettyErrors: false, merge: true }
  // Text copied from a web page has no-break spaces, which look right and are not YAML.
  const document = parseDocument(readText(path).replaceAll('\u00a0', ' '), options)
  const at = (offset: number): string => `${path}:${lineCounter.linePos(offset).line}`
  const [fault] = document.errors
  if (fault) {
    const cause = fault.code === 'MULTIPLE_DOCS' ? 'Keep one document in the file' : fault.message
    throw badFile(`${at(fault.pos[0])}: this is not valid YAML or JSON. ${cause}.`)
  }
  let value: unknown
  try {
    value = document.toJS()
  } catch (error) {
    throw badFile(`${path}: this is not valid YAML. ${(error as Error).message}.`)
  }
  const describe = ({ place, message }: Mistake): string =>
    `${at(offsetOf(document.contents, place))}: ${spell(place)} ${message}`
  return { value, refuse: (mistakes) => badFile(mistakes.map(describe).join('\n')) }
}

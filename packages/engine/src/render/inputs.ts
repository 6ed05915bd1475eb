import type { ClipRequest, Role, SourceFile } from '@photovideo/domain'

/** An input that the mode requires, and that `checkOrder` has therefore seen. */
export function requiredInput({ inputs }: Pick<ClipRequest, 'inputs'>, role: Role): SourceFile {
  const input = inputs.find((each) => each.role === role)
  if (!input) throw new Error(`The request has no "${role}" input.`)
  return input
}

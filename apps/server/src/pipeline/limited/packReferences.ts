import { UserFacingError, type SourceFile } from '@photovideo/domain'
import { openPicture } from '@photovideo/media'
import sharp, { type Sharp } from 'sharp'
import type { Work } from '../work'
import { savePicture } from './fitInputs'

const SHEET_SIDE = 1408

/** Shares the references out over at most `limit` sheets; tags mix only if there are too few. */
export function groupReferences<Reference extends Pick<SourceFile, 'tag'>>(
  references: readonly Reference[],
  limit: number
): Reference[][] {
  if (references.length <= limit) return references.map((reference) => [reference])
  const groups = [...new Set(references.map(({ tag }) => tag))].map((tag) => ({
    members: references.filter((reference) => reference.tag === tag),
    sheets: 1
  }))
  while (groups.length > limit) groups.at(-2)!.members.push(...groups.pop()!.members)
  const crowding = ({ members, sheets }: (typeof groups)[number]): number => members.length / sheets
  for (let spare = limit - groups.length; spare > 0; spare--) {
    groups.reduce((most, group) => (crowding(group) > crowding(most) ? group : most)).sheets++
  }
  return groups.flatMap(({ members, sheets }) => {
    const edge = (sheet: number): number => Math.round((sheet * members.length) / sheets)
    return Array.from({ length: sheets }, (_, sheet) => members.slice(edge(sheet), edge(sheet + 1)))
  })
}

async function drawSheet(members: readonly SourceFile[]): Promise<Sharp> {
  if (members.length === 1) {
    const picture = await openPicture(members[0]!.path)
    return picture.resize(SHEET_SIDE, SHEET_SIDE, { fit: 'inside', withoutEnlargement: true })
  }
  const columns = Math.ceil(Math.sqrt(members.length))
  const side = Math.floor(SHEET_SIDE / columns)
  const cells = members.map(async ({ path }, at) => ({
    input: await (
      await openPicture(path)
    )
      .resize(side, side, { fit: 'contain', background: 'white' })
      .raw()
      .toBuffer(),
    raw: { width: side, height: side, channels: 3 as const },
    left: (at % columns) * side,
    top: Math.floor(at / columns) * side
  }))
  const size = { width: columns * side, height: Math.ceil(members.length / columns) * side }
  const sheet = sharp({ create: { ...size, channels: 3, background: 'white' } })
  return sheet.composite(await Promise.all(cells)).removeAlpha()
}

/** Every one of the job's references, in no more pictures than the model reads. */
export function packReferences(work: Work, limit: number): Promise<SourceFile[]> {
  const references = work.inputs.filter(({ role }) => role === 'reference')
  if (references.length > 0 && limit < 1) {
    throw new UserFacingError('invalid_input', 'This model takes no references.')
  }
  return Promise.all(
    groupReferences(references, limit).map(async (members) => ({
      ...(await savePicture(work, await drawSheet(members), 'reference')),
      tag: members[0]!.tag
    }))
  )
}

/** No protocol has a field for a reference's tag, so the prompt says it. */
export function withTags(prompt: string, inputs: readonly SourceFile[]): string {
  const references = inputs.filter(({ role }) => role === 'reference')
  const sentences = references.flatMap(({ tag }, at) =>
    tag ? `Reference image ${at + 1} shows the ${tag}.` : []
  )
  return [prompt, ...sentences].join('\n')
}

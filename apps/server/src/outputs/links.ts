import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto'
import { eq } from 'drizzle-orm'
import { onlyRow, type Db } from '../db/database'
import { secrets } from '../db/schema'
import { notFound, Refusal } from '../errors'
import { DAY, HOUR, SECOND } from '../time'

export const FILE_KINDS = ['output', 'thumbnail', 'preview', 'gif', 'still', 'movie'] as const

export interface FileAddress {
  kind: (typeof FILE_KINDS)[number]
  /** The input's for a preview, else the output's. */
  id: string
  /** What the file is called when saved. */
  name: string
}

export interface Links {
  sign(file: FileAddress, until?: Date): string
  check(file: FileAddress, proof: { expires: string; signature: string }): void
}

const SAME_LINK_MS = 6 * HOUR

/** At least a day away, and the same for hours at a time, so that caches keep their hits. */
function usualExpiry(): Date {
  return new Date(Math.ceil(Date.now() / SAME_LINK_MS) * SAME_LINK_MS + DAY)
}

/** The key lives in the database, so that every process honours every other's links. */
export async function openLinks(db: Db): Promise<Links> {
  const name = 'links'
  const value = randomBytes(32).toString('hex')
  await db.insert(secrets).values({ name, value }).onConflictDoNothing()
  const key = onlyRow(await db.select().from(secrets).where(eq(secrets.name, name))).value

  const pathOf = (file: FileAddress): string => `/files/${file.kind}/${file.id}/${file.name}`
  const signatureOf = (file: FileAddress, expires: string): string =>
    createHmac('sha256', key)
      .update(`${pathOf(file)}\n${expires}`)
      .digest('base64url')

  return {
    sign(file, until = usualExpiry()) {
      const expires = String(Math.floor(until.getTime() / SECOND))
      return `${pathOf(file)}?expires=${expires}&signature=${signatureOf(file, expires)}`
    },
    check(file, { expires, signature }) {
      const [given, right] = [Buffer.from(signature), Buffer.from(signatureOf(file, expires))]
      if (given.length !== right.length || !timingSafeEqual(given, right)) throw notFound('file')
      if (Number(expires) * SECOND < Date.now()) {
        throw new Refusal(410, 'expired', 'This link has expired.')
      }
    }
  }
}

import type { Install, Job, Output, WalletDetails } from '@photovideo/domain'
import { directFetch, type TestServer } from './server'

export type Name = string | RegExp

/** A phone or a browser with the app open. Controls go by their spoken label; each call waits. */
export interface Device {
  tap(control: Name): Promise<void>
  /** Taps a control that opens the picker, and chooses these files. */
  pick(control: Name, files: string[]): Promise<void>
  type(field: Name, text: string): Promise<void>
  see(text: Name): Promise<void>
  find(
    control: Name,
    state?: 'present' | 'absent' | 'disabled' | 'enabled' | 'checked'
  ): Promise<void>
  valueOf(field: Name): Promise<string>
  rangeOf(slider: Name): Promise<{ min: number; max: number }>
  /** Quits the app and opens it at Home. */
  restart(): Promise<void>
  /** Removes all of the app's data, and leaves only the store's record of purchases. */
  reinstall(): Promise<void>
  /** What the app has stored under a key, parsed. */
  stored<Value>(key: string): Promise<Value | null>
  /** What has reached the gallery, or the browser's downloads. */
  savedFiles(): Promise<{ name: string; bytes: Uint8Array }[]>
}

export interface LaunchOptions {
  online?: boolean
  photoAccess?: boolean
}

export type Launch = (server: TestServer, options?: LaunchOptions) => Promise<Device>

export const STORE_RECORDS_KEY = 'testStore.v1'

/** Long enough for a real render on a busy machine. */
export const PATIENCE_MS = Number(process.env.TEST_PATIENCE_MS ?? 120_000)

/** Tries until the attempt stops throwing. */
export async function eventually<Value>(attempt: () => Value | Promise<Value>): Promise<Value> {
  const deadline = Date.now() + PATIENCE_MS
  // Each try searches the whole screen, so a long wait slows down to leave the CPU to the server.
  for (let pause = 30; ; pause = Math.min(500, pause * 1.5)) {
    try {
      return await attempt()
    } catch (error) {
      if (Date.now() > deadline) throw error
      await new Promise((resolve) => setTimeout(resolve, pause))
    }
  }
}

/** What the server holds for a device's install, read past the app. */
export async function accountOf(device: Device, server: TestServer) {
  const { installId, token } = await eventually(async () => {
    const install = await device.stored<Install>('install.v1')
    if (!install) throw new Error('The app has not registered.')
    return install
  })

  async function call<Answer>(path: string, body?: unknown): Promise<Answer> {
    const response = await directFetch(server.url + path, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(body)
    })
    if (!response.ok) throw new Error(`${path} answered ${await response.text()}`)
    return (await response.json()) as Answer
  }

  const jobs = async () => (await call<{ jobs: Job[] }>('/jobs')).jobs
  return {
    call,
    jobs,
    wallet: () => call<WalletDetails>('/wallet'),
    async grant(gift: Parameters<TestServer['grant']>[1]) {
      await server.grant(installId, gift)
      await device.restart()
    },
    /** The first output of the only job. */
    async output() {
      const [job] = await jobs()
      const [output] = await call<Output[]>(`/jobs/${job!.id}/outputs`)
      return { ...output!, url: new URL(output!.url, server.url).href }
    }
  }
}

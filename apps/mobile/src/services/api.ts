import { connectApi } from '@photovideo/client'
import { installSchema, newInstallSchema, type Install } from '@photovideo/domain'
import { Platform } from 'react-native'
import { SERVER_URL } from '@/config/server'
import { watchedFetch } from './network'
import { readSecret, writeSecret } from './secrets'

const INSTALL_KEY = 'install.v1'

let install: Promise<Install> | undefined

export const api = connectApi({
  baseUrl: SERVER_URL,
  readToken: async () => (await ensureInstall()).token,
  fetch: watchedFetch
})

async function register(): Promise<Install> {
  const created = await api.installs.create(newInstallSchema.parse({ platform: Platform.OS }))
  await writeSecret(INSTALL_KEY, JSON.stringify(created))
  return created
}

async function readOrRegister(): Promise<Install> {
  const stored = await readSecret(INSTALL_KEY)
  return stored ? installSchema.parse(JSON.parse(stored)) : register()
}

function remember(attempt: Promise<Install>): Promise<Install> {
  install = attempt
  attempt.catch(() => (install = undefined))
  return attempt
}

/** Registers on the first call that reaches the server, once however many calls are waiting. */
export function ensureInstall(): Promise<Install> {
  return install ?? remember(readOrRegister())
}

/** For a server that no longer knows this install, as after its data folder was replaced. */
export function replaceInstall(): Promise<Install> {
  return remember(register())
}

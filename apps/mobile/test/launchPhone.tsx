import { act, configure, fireEvent, render, screen } from '@testing-library/react-native/pure'
import { Directory, Paths } from 'expo-file-system'
import { ExpoRoot } from 'expo-router'
import { getMockContext } from 'expo-router/build/testing-library/mock-config'
import { join } from 'node:path'
import { AppState, DeviceEventEmitter } from 'react-native'
import './fakes/download'
import { phone, resetPhone } from './fakes/phone'
import {
  STORE_RECORDS_KEY,
  eventually,
  type Device,
  type LaunchOptions,
  type Name
} from './support/device'
import type { TestServer } from './support/server'

const nodeWeb = (globalThis as unknown as { nodeWeb: typeof globalThis }).nodeWeb
const { setTimeout: realTimeout, setInterval: realInterval } = globalThis

/** Lets a test lose a request or its reply, on the way between the app and the server. */
export type Interference = (
  request: { method: string; url: string },
  send: () => Promise<Response>
) => Promise<Response>

let quit: (() => void) | undefined
let interference: Interference | undefined

export function interfere(next: Interference | undefined) {
  interference = next
}

/** Gives the app a network and timers that end with it, as a killed process's do. */
function startProcess() {
  let alive = true
  const timers: ReturnType<typeof setTimeout>[] = []
  const tracked =
    (start: typeof realTimeout) =>
    (...args: Parameters<typeof realTimeout>) =>
      timers[timers.push(start(...args)) - 1]
  const silenceIfDead = () => (alive ? undefined : new Promise<never>(() => {}))

  function appFetch(url: string, init: RequestInit = {}) {
    const send = () => nodeWeb.fetch(url, init)
    const answer = !phone.connected
      ? Promise.reject(new TypeError('Network request failed'))
      : (interference?.({ method: init.method ?? 'GET', url: String(url) }, send) ?? send())
    return answer.finally(silenceIfDead)
  }

  Object.assign(globalThis, nodeWeb, {
    fetch: appFetch,
    setTimeout: tracked(realTimeout),
    setInterval: tracked(realInterval as typeof realTimeout)
  })
  return () => {
    alive = false
    timers.forEach(clearTimeout)
    DeviceEventEmitter.removeAllListeners()
  }
}

async function openApp() {
  const endProcess = startProcess()
  jest.resetModules()
  jest.mocked(AppState.addEventListener).mockClear()
  const { unmount } = render(
    <ExpoRoot context={getMockContext(join(__dirname, '../app'))} location="/" />
  )
  quit = () => {
    unmount()
    endProcess()
    quit = undefined
  }
  await onScreen(() => control('Animate a photo'))
}

/** A user leaves an app before quitting it, which is its moment to save. */
async function leaveAndQuit() {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls
  await act(async () =>
    listeners.forEach(([type, listener]) => type === 'change' && listener('background'))
  )
  quit?.()
}

function wipeFiles() {
  for (const folder of [Paths.document, Paths.cache]) {
    new Directory(folder).list().forEach((entry) => entry.delete())
  }
}

/** The library's own error would print the whole tree at each try. */
function missing(name: Name): never {
  throw new Error(`${name} is not on screen.`)
}

/** When it gives up, it says what is on screen. */
function onScreen<Value>(attempt: () => Value) {
  return eventually(attempt).catch((error: Error) => {
    const texts = screen.queryAllByText(/./).map(({ props }) => [props.children].flat().join(''))
    throw new Error(`${error.message}\n${texts.join(' | ')}`)
  })
}

/** The last match is the one on top, such as a dialog's over the screen's. */
function control(name: Name) {
  return screen.queryAllByLabelText(name).at(-1) ?? missing(name)
}

function stateOf(name: Name) {
  const { props } = control(name)
  return {
    disabled: !!props.accessibilityState?.disabled,
    checked: !!props.accessibilityState?.checked
  }
}

const device: Device = {
  async tap(name) {
    await device.find(name, 'enabled')
    fireEvent.press(control(name))
  },
  async pick(name, files) {
    phone.selection = [...files]
    await device.tap(name)
  },
  type: (name, text) => onScreen(() => fireEvent.changeText(control(name), text)),
  see: (text) => onScreen(() => void (screen.queryAllByText(text)[0] ?? missing(text))),
  find: (name, state = 'present') =>
    onScreen(() => {
      if (state === 'absent') return expect(screen.queryAllByLabelText(name).length).toBe(0)
      const { disabled, checked } = stateOf(name)
      const holds = { present: true, enabled: !disabled, disabled, checked }[state]
      if (!holds) throw new Error(`${name} is not ${state}.`)
    }),
  valueOf: (name) => onScreen(() => control(name).props.value),
  rangeOf: (name) =>
    onScreen(() => {
      const { props } = control(name)
      return { min: props['aria-valuemin'], max: props['aria-valuemax'] }
    }),
  async restart() {
    await leaveAndQuit()
    await openApp()
  },
  async reinstall() {
    await leaveAndQuit()
    wipeFiles()
    phone.storage.clear()
    phone.keychain = new Map([...phone.keychain].filter(([key]) => key === STORE_RECORDS_KEY))
    await openApp()
  },
  stored: async (key) => JSON.parse(phone.keychain.get(key) ?? phone.storage.get(key) ?? 'null'),
  savedFiles: async () => phone.gallery
}

/** The whole app, freshly installed, with its real routes and real HTTP to the server. */
export async function launchPhone(
  server: TestServer,
  { online = true, photoAccess = true }: LaunchOptions = {}
): Promise<Device> {
  resetPhone()
  wipeFiles()
  Object.assign(phone, { connected: online, photoAccess })
  process.env.EXPO_PUBLIC_API_URL = server.url
  await openApp()
  return device
}

// Replies from a real server arrive outside any `act`.
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
configure({ concurrentRoot: true })

afterEach(() => {
  quit?.()
  interfere(undefined)
})

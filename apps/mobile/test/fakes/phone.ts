function factorySettings() {
  return {
    connected: true,
    photoAccess: true,
    storage: new Map<string, string>(),
    keychain: new Map<string, string>(),
    clipboard: '',
    /** The files that the user chooses when the picker next opens. */
    selection: [] as string[],
    gallery: [] as { name: string; bytes: Uint8Array }[],
    notifications: [] as { title: string; body: string }[]
  }
}

/** What the faked native modules share, and what outlives a relaunch of the app. */
export const phone = factorySettings()

export function resetPhone() {
  Object.assign(phone, factorySettings())
}

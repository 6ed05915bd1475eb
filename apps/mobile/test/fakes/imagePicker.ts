import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { basename } from 'node:path'
import { File, Paths } from 'expo-file-system'
import { probe } from '../support/media'
import { phone } from './phone'

export const UIImagePickerPreferredAssetRepresentationMode = { Current: 'current' }
export const VideoExportPreset = { Passthrough: 0 }

export const requestMediaLibraryPermissionsAsync = async () => ({ granted: phone.photoAccess })

const probed = new Map<string, ReturnType<typeof probe>>()

/** As on a phone, the app gets a copy in its cache, and a video's length in milliseconds. */
function toAsset(path: string) {
  const copy = new File(Paths.cache, `${randomUUID()}-${basename(path)}`)
  copy.write(readFileSync(path))
  if (!probed.has(path)) probed.set(path, probe(path))
  const { width, height, seconds } = probed.get(path)!
  return { uri: copy.uri, fileName: basename(path), width, height, duration: seconds * 1000 }
}

export async function launchImageLibraryAsync() {
  const assets = phone.selection.splice(0).map(toAsset)
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null }
}

import { File } from 'expo-file-system'
import { phone } from './phone'

export const requestPermissionsAsync = async () => ({ granted: phone.photoAccess })

export const Asset = {
  async create(uri: string) {
    const file = new File(uri)
    return { id: `asset-${phone.gallery.push({ name: file.name, bytes: await file.bytes() })}` }
  }
}

import { File } from 'expo-file-system'

// Expo's in-memory file system serves as it is, except that its downloads make up their content.
File.downloadFileAsync = async (url, destination) => {
  const response = await fetch(url)
  if (!response.ok) throw new Error(`The download answered ${response.status}.`)
  const file = new File(destination.uri)
  file.write(new Uint8Array(await response.arrayBuffer()))
  return file
}

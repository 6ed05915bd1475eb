import { phone } from './phone'

export const getStringAsync = async () => phone.clipboard

export async function setStringAsync(text: string) {
  phone.clipboard = text
  return true
}

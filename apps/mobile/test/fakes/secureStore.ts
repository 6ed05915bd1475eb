import { phone } from './phone'

export const AFTER_FIRST_UNLOCK = 0
export const getItemAsync = async (key: string) => phone.keychain.get(key) ?? null
export const setItemAsync = async (key: string, value: string) =>
  void phone.keychain.set(key, value)

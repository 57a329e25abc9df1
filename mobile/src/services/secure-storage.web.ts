// A browser has no keychain. On the web, AsyncStorage is the origin's localStorage.
import AsyncStorage from '@react-native-async-storage/async-storage';

export function readSecret(key: string): Promise<string | null> {
  return AsyncStorage.getItem(key);
}

export function writeSecret(key: string, value: string): Promise<void> {
  return AsyncStorage.setItem(key, value);
}

export function deleteSecret(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}

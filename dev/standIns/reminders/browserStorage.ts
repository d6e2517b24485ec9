import { Platform } from 'react-native';

// Outside the browser, each stand-in keeps its state in memory only.
const storage = Platform.OS === 'web' ? localStorage : null;

export function loadValue(key: string): string | null {
  return storage?.getItem(key) ?? null;
}

export function saveValue(key: string, value: string): void {
  storage?.setItem(key, value);
}

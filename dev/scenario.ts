import AsyncStorage from '@react-native-async-storage/async-storage';

/** Settings of the stand-ins. In the browser they are the localStorage keys `dev.<name>`. */
export function getScenario(name: string): Promise<string | null> {
  return AsyncStorage.getItem(`dev.${name}`);
}

export function setScenario(name: string, value: string): Promise<void> {
  return AsyncStorage.setItem(`dev.${name}`, value);
}

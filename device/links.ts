import { openSettings, openURL } from 'expo-linking';

export interface Links {
  openUrl(url: string): Promise<unknown>;
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>;
}

export const deviceLinks: Links = { openUrl: openURL, openSettings };

import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface Files {
  shareText(file: { name: string; mimeType: string; text: string }): Promise<void>;
}

export const deviceFiles: Files = {
  async shareText({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};

import { DescribedError } from './describeError';
import type { Services } from './services';

export async function openLink({ links }: Services, url: string): Promise<void> {
  await links.openUrl(url).catch(() => {
    throw new DescribedError({
      title: 'This phone couldn’t open the link',
      message: `The address is ${url}`,
    });
  });
}

export async function openAppSettings({ links }: Services): Promise<void> {
  await links.openSettings().catch(() => {
    throw new DescribedError({
      title: 'Settings didn’t open',
      message: 'Open your phone’s Settings and look for Doseleaf.',
    });
  });
}

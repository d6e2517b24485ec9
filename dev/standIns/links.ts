import type { Links } from '@/device/links';
import { showToast } from '@/stores/overlayStore';

export const browserLinks: Links = {
  openUrl: async (url) => window.open(url, '_blank', 'noopener'),
  openSettings: async () => showToast('On a phone, this opens Doseleaf’s page in Settings.'),
};

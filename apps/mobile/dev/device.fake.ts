import { v4 as createUuid } from 'uuid';

import type { Device } from '../src/services/device';
import { getControl, subscribeToControls } from './preview/controls';

export const browserDevice: Device = {
  getLanguageTags: () => [...navigator.languages],
  subscribeToConnectivity(listener) {
    function reportConnectivity(): void {
      listener(getControl('network') === 'online');
    }
    reportConnectivity();
    return subscribeToControls(reportConnectivity);
  },
  hideSplashScreen: () => undefined,
  triggerHaptic: () => undefined,
  copyText: (text) => void navigator.clipboard.writeText(text),
  shareText: async (text) => window.alert(`Share sheet:\n\n${text}`),
  openSystemSettings: async () => window.alert('System settings: change permissions in the panel.'),
};

export async function getBrowserInstallId(): Promise<string> {
  const installId = localStorage.getItem('installId') ?? createUuid();
  localStorage.setItem('installId', installId);
  return installId;
}

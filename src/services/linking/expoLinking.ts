import { addEventListener, getInitialURL, openSettings, openURL, sendIntent } from 'expo-linking';

import { type Linking } from './Linking';

export const expoLinking: Linking = {
  async openUrl(url) {
    await openURL(url);
  },
  openAppSettings: () => openSettings(),
  openExactAlarmSettings: () => sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
  getInitialUrl: () => getInitialURL(),
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

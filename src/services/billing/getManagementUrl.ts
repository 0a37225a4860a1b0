import { type PlatformOSType } from 'react-native';

const APPLICATION_ID = 'com.hurdleprep.app';
const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

/** Returns the store's subscription list, or on Android the page of `activeProductId` if given. */
export function getManagementUrl(platform: PlatformOSType, activeProductId?: string): string {
  if (platform !== 'android') return APP_STORE_SUBSCRIPTIONS_URL;
  if (!activeProductId) return PLAY_SUBSCRIPTIONS_URL;
  return `${PLAY_SUBSCRIPTIONS_URL}?sku=${activeProductId}&package=${APPLICATION_ID}`;
}

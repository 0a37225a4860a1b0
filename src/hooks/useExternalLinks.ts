import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';

import { OFFLINE_MESSAGE } from './useNetwork';

/** Each function leaves the app, or shows a toast that says why it could not. */
interface ExternalLinks {
  openWebPage: (url: string) => Promise<void>;
  /** `appName` completes "Couldn't open …". */
  openInApp: (url: string, appName: string) => Promise<void>;
  openSubscriptionPage: () => Promise<void>;
  openAppSettings: () => Promise<void>;
  openExactAlarmSettings: () => Promise<void>;
}

export function useExternalLinks(): ExternalLinks {
  const { billing, linking, network } = useServices();
  const showToast = useToast();

  function reportFailure(opening: Promise<void>, appName: string): Promise<void> {
    return opening.catch(() => showToast(`Couldn't open ${appName}.`, 'danger'));
  }

  return {
    async openWebPage(url) {
      if (await network.isOnline()) await reportFailure(linking.openUrl(url), 'your browser');
      else showToast(`${OFFLINE_MESSAGE}. Connect to open this page.`);
    },
    openInApp: (url, appName) => reportFailure(linking.openUrl(url), appName),
    openSubscriptionPage: () => reportFailure(linking.openUrl(billing.managementUrl), 'the store'),
    openAppSettings: () => reportFailure(linking.openAppSettings(), 'Settings'),
    openExactAlarmSettings: () => reportFailure(linking.openExactAlarmSettings(), 'Settings'),
  };
}

import { addEventListener, openSettings, openURL, sendIntent } from 'expo-linking';

import { expoLinking } from '../expoLinking';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  openSettings: jest.fn(),
  openURL: jest.fn(),
  sendIntent: jest.fn(),
}));

it('opens a URL unchanged', async () => {
  await expoLinking.openUrl('mailto:sam@example.com');

  expect(openURL).toHaveBeenCalledWith('mailto:sam@example.com');
});

it("opens the app's settings", async () => {
  await expoLinking.openAppSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('opens the exact-alarm setting by its intent', async () => {
  await expoLinking.openExactAlarmSettings();

  expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});

it('reports the URL of an incoming link', () => {
  const listener = jest.fn();
  expoLinking.subscribe(listener);

  (addEventListener as jest.Mock).mock.lastCall[1]({ url: 'hurdle://agenda' });

  expect(listener).toHaveBeenCalledWith('hurdle://agenda');
});

import { impactAsync, notificationAsync } from 'expo-haptics';

import { expoHaptics } from '../expoHaptics';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

it('plays a light impact', () => {
  expoHaptics.playFeedback('impact');

  expect(impactAsync).toHaveBeenCalledWith('light');
});

it.each(['success', 'warning'] as const)('plays the %s notification', (feedback) => {
  expoHaptics.playFeedback(feedback);

  expect(notificationAsync).toHaveBeenLastCalledWith(feedback);
});

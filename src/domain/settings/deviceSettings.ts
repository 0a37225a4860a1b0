export type PipelineView = 'list' | 'kanban';

/** The settings that stay on this device and never sync. */
export interface DeviceSettings {
  isOnboarded: boolean;
  pipelineView: PipelineView;
  notificationsOn: boolean;
  discreetReminders: boolean;
  premium: boolean;
  premiumExpiresAt: number | null;
  /** True when the store reports no expiry date, so `premiumExpiresAt` must not be displayed. */
  isPremiumExpiryEstimated: boolean;
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  isOnboarded: false,
  pipelineView: 'list',
  notificationsOn: true,
  discreetReminders: false,
  premium: false,
  premiumExpiresAt: null,
  isPremiumExpiryEstimated: false,
};

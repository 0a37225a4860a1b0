import { type Subscribe } from '@/domain/async/createEmitter';

/** Each `open` method rejects when the system cannot open its destination. */
export interface Linking {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Opens Android's "Alarms & reminders" setting. */
  openExactAlarmSettings(): Promise<void>;
  /** The link that launched the app, if any. */
  getInitialUrl: () => Promise<string | null>;
  /** Reports each link that opens the app while it runs. */
  subscribe: Subscribe<string>;
}

import { type Database } from '@/database/Database';
import { type ContentSource } from '@/domain/content/content';

import { type Billing } from './billing/Billing';
import { type DatePicker } from './datePicker/DatePicker';
import { type FileSystem } from './fileSystem/FileSystem';
import { type Haptics } from './haptics/Haptics';
import { type Lifecycle } from './lifecycle/Lifecycle';
import { type Linking } from './linking/Linking';
import { type Network } from './network/Network';
import { type Notifications } from './notifications/Notifications';
import { type Cloud } from './sync/Cloud';

/** Everything that the app needs from the platform. An entry point builds it and passes it in. */
export interface Services {
  billing: Billing;
  bundledContent: ContentSource;
  datePicker: DatePicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  lifecycle: Lifecycle;
  linking: Linking;
  /** Initializes the backend on its first call. It is null in a build with no configuration. */
  loadCloud: (() => Promise<Cloud>) | null;
  network: Network;
  notifications: Notifications;
  openDatabase: () => Promise<Database>;
}

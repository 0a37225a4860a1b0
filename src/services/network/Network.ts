import { type Subscribe } from '@/domain/async/createEmitter';

export interface Network {
  isOnline(): Promise<boolean>;
  /** Reports each change between online (true) and offline (false). */
  subscribe: Subscribe<boolean>;
}

import { type Subscribe } from '@/domain/async/createEmitter';

export type LifecycleEvent = 'foreground' | 'background';

export interface Lifecycle {
  subscribe: Subscribe<LifecycleEvent>;
}

import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

/** Follows `progress`, clamped to 0–1, with a brief animation that honors Reduce Motion. */
export function useAnimatedProgress(progress: number): SharedValue<number> {
  const clampedProgress = Math.min(Math.max(progress, 0), 1);
  const animatedProgress = useSharedValue(clampedProgress);

  useEffect(() => {
    animatedProgress.set(withTiming(clampedProgress));
  }, [animatedProgress, clampedProgress]);

  return animatedProgress;
}

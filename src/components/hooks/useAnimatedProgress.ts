import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/theme/metrics';

/** Eases to each new `progress`. `withTiming` jumps instead when the user has reduced motion. */
export function useAnimatedProgress(progress: number): SharedValue<number> {
  const animatedProgress = useSharedValue(progress);
  useEffect(() => {
    animatedProgress.set(withTiming(progress, { duration: ANIMATION_DURATION_MS }));
  }, [animatedProgress, progress]);
  return animatedProgress;
}

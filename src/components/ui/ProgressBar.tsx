import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedProgress } from '@/components/hooks/useAnimatedProgress';
import { radius } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { createThemedStyles, useAppTheme } from '@/theme/theme';

interface ProgressBarProps {
  /** 0 to 1. */
  progress: number;
  color: ColorName;
}

export function ProgressBar({ progress, color }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const animatedProgress = useAnimatedProgress(progress);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }));
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: radius.full, backgroundColor: colors.outlineVariant },
  fill: { height: 6, borderRadius: radius.full },
}));

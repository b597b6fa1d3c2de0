import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useAnimatedProgress } from '@/components/hooks/useAnimatedProgress';
import type { ColorName } from '@/theme/palette';
import { buildSegmentPath, type RingGeometry } from '@/theme/ringGeometry';
import { useAppTheme } from '@/theme/theme';

interface ProgressRingProps extends RingGeometry {
  /** 0 to 1. */
  progress: number;
  color: ColorName;
  label: string;
  children: ReactNode;
}

interface ArcProps {
  geometry: RingGeometry;
  progress: SharedValue<number>;
  color: ColorName;
}

const MAX_SEGMENT_COUNT = 14;

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Segmented up to `MAX_SEGMENT_COUNT`, and continuous above that. */
export function ProgressRing({
  progress,
  color,
  label,
  children,
  ...geometry
}: ProgressRingProps): ReactElement {
  const { size, segmentCount } = geometry;
  const arcProps = { geometry, color, progress: useAnimatedProgress(progress) };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        {segmentCount > MAX_SEGMENT_COUNT ? (
          <ContinuousArc {...arcProps} />
        ) : (
          Array.from({ length: segmentCount }, (_, index) => (
            <Segment key={index} index={index} {...arcProps} />
          ))
        )}
      </Svg>
      {children}
    </View>
  );
}

function Segment({ geometry, progress, color, index }: ArcProps & { index: number }): ReactElement {
  const { colors } = useAppTheme();
  const { segmentCount, strokeWidth } = geometry;
  const shape = {
    d: buildSegmentPath(geometry, index),
    strokeWidth,
    strokeLinecap: 'round',
    fill: 'none',
  } as const;
  const animatedProps = useAnimatedProps(() => ({
    strokeOpacity: Math.max(0, Math.min(1, progress.get() * segmentCount - index)),
  }));
  return (
    <>
      <Path {...shape} stroke={colors.outlineVariant} />
      <AnimatedPath {...shape} stroke={colors[color]} animatedProps={animatedProps} />
    </>
  );
}

function ContinuousArc({
  geometry: { size, strokeWidth },
  progress,
  color,
}: ArcProps): ReactElement {
  const { colors } = useAppTheme();
  const center = size / 2;
  const shape = { cx: center, cy: center, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * shape.r;
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
    // A round cap would draw a dot at zero length.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));
  return (
    <>
      <Circle {...shape} stroke={colors.outlineVariant} />
      <AnimatedCircle
        {...shape}
        stroke={colors[color]}
        strokeLinecap="round"
        strokeDasharray={circumference}
        transform={`rotate(-90 ${center} ${center})`}
        animatedProps={animatedProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});

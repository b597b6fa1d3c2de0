import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useFormatter } from '@/components/hooks/useFormatter';
import { AppText } from '@/components/ui/AppText';
import type { ForecastPoint } from '@/domain/forecast';
import { useSetting } from '@/stores/selectors';
import { spacing } from '@/theme/metrics';
import { createThemedStyles, useAppTheme } from '@/theme/theme';

const PLOT_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;
const LABEL_HEIGHT = 18;
/** A figure with more digits is wider than its bar. */
const MAX_NARROW_FIGURE = 99;

export function ForecastChart({ points }: { points: readonly ForecastPoint[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMonth, formatDays, formatNumber } = useFormatter();
  const targetDays = useSetting('targetDays');

  const bars = points.map(({ date, daysOfSupply }, index) => ({
    days: daysOfSupply ?? 0,
    month: index === 0 ? t('forecast.now') : formatMonth(date),
    isChange: daysOfSupply !== points[index - 1]?.daysOfSupply,
  }));
  const maxDays = Math.max(targetDays, ...bars.map(({ days }) => days));
  const scaleDays = (days: number): number => (days / maxDays) * PLOT_HEIGHT;
  const figureInterval = maxDays > MAX_NARROW_FIGURE ? 2 : 1;
  const spokenChanges = bars
    .filter(({ isChange }) => isChange)
    .map(({ month, days }) => `${month}: ${formatDays(days)}`);

  return (
    <View
      accessible
      role="img"
      aria-label={t('forecast.chartSummary', { changes: spokenChanges.join(', ') })}
    >
      <View style={styles.legend}>
        <DashedLine style={styles.legendLine} />
        <ChartLabel text={t('forecast.target', { targetDays })} />
      </View>
      <View style={styles.plot}>
        <DashedLine
          style={{
            ...styles.targetLine,
            bottom: scaleDays(targetDays) + LABEL_HEIGHT + spacing.xs,
          }}
        />
        {bars.map(({ days, month, isChange }, index) => (
          <View key={index} style={styles.column}>
            {isChange && index % figureInterval === 0 && (
              <View style={styles.labelSlot}>
                <AppText variant="chip" allowFontScaling={false} style={styles.figure}>
                  {formatNumber(days)}
                </AppText>
              </View>
            )}
            <View
              style={[
                styles.bar,
                index > 0 && styles.futureBar,
                { height: Math.max(MIN_BAR_HEIGHT, scaleDays(days)) },
              ]}
            />
            <View style={styles.labelSlot}>{index % 2 === 0 && <ChartLabel text={month} />}</View>
          </View>
        ))}
      </View>
    </View>
  );
}

function ChartLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="onSurfaceVariant" allowFontScaling={false}>
      {text}
    </AppText>
  );
}

function DashedLine({ style }: { style: ViewStyle }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={style}>
      <Svg width="100%" height={2}>
        <Line
          x1="0"
          y1="1"
          x2="100%"
          y2="1"
          stroke={colors.onSurfaceVariant}
          strokeDasharray="3 4"
        />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 6 },
  legendLine: { width: 18 },
  plot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 5,
    height: PLOT_HEIGHT + 2 * LABEL_HEIGHT + spacing.xs,
  },
  targetLine: { position: 'absolute', left: 0, right: 0 },
  column: { flex: 1, alignItems: 'center' },
  bar: {
    alignSelf: 'stretch',
    marginBottom: spacing.xs,
    borderRadius: 5,
    backgroundColor: colors.primary,
  },
  futureBar: { opacity: 0.45 },
  // Wider than a bar, so that a label overhangs its neighbours instead of wrapping.
  labelSlot: { alignItems: 'center', width: 56, height: LABEL_HEIGHT },
  figure: { paddingHorizontal: spacing.xxs, backgroundColor: colors.surface },
}));

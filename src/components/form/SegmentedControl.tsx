import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { minHeight, radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

interface SegmentedControlProps<Value extends string> {
  label: string;
  segments: readonly { value: Value; label: string; icon?: IconName }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

const TRACK_PADDING = 3;

export function SegmentedControl<Value extends string>({
  label,
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === selectedValue;
        const color = isSelected ? 'onPrimary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={segment.label}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onSelect(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {segment.icon && <Icon name={segment.icon} size={16} color={color} />}
            <AppText variant="label" color={color}>
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: 36,
    minHeight: minHeight.touchTarget - spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radius.control - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.primary },
}));

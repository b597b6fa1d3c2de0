import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

/** Draws a switch. The row or label around it is the control, which gives a full-size target. */
export function Toggle({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 44, padding: 3, borderRadius: radius.full, backgroundColor: colors.outline },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 20, height: 20, borderRadius: radius.full, backgroundColor: colors.switchThumb },
}));

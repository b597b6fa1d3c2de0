import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { useTint } from '@/theme/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color: ColorName;
  size?: number;
}

export function IconTile({ icon, color, size = 40 }: IconTileProps): ReactElement {
  const backgroundColor = useTint(color);
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { useTint } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextLink } from './TextLink';

interface NoticeProps {
  icon: IconName;
  color: ColorName;
  title?: string;
  text: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({ icon, color, title, text, action }: NoticeProps): ReactElement {
  const backgroundColor = useTint(color);
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View style={styles.message}>
        <Icon name={icon} color={color} />
        <View style={styles.text}>
          {title !== undefined && (
            <AppText variant="bodyStrong" color={color}>
              {title}
            </AppText>
          )}
          <AppText variant="secondary" color={color}>
            {text}
          </AppText>
        </View>
      </View>
      {action && <TextLink {...action} variant="secondaryStrong" color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 6,
    borderRadius: radius.control,
  },
  message: {
    flexGrow: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});

import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

export const TABS = [
  { routeName: 'index', labelKey: 'overview', icon: 'speedometer' },
  { routeName: 'supplies', labelKey: 'supplies', icon: 'file-tray-stacked' },
  { routeName: 'boxes', labelKey: 'boxes', icon: 'cube' },
  { routeName: 'checklist', labelKey: 'checklist', icon: 'checkbox' },
  { routeName: 'settings', labelKey: 'settings', icon: 'settings' },
] as const;

/** VoiceOver has no trait for `tab` and would read plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const activeRouteName = state.routes[state.index]?.name;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isActive = routeName === activeRouteName;
        const color = isActive ? 'primary' : 'onSurfaceVariant';
        const label = t(`tabs.${labelKey}`);
        return (
          <Touchable
            key={routeName}
            role={TAB_ROLE}
            aria-label={label}
            aria-selected={isActive}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon name={isActive ? icon : `${icon}-outline`} color={color} size={24} />
            <AppText variant="caption" color={color} allowFontScaling={false} numberOfLines={1}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
}));

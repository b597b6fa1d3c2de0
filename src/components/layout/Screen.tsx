import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { MessageBar } from '@/components/feedback/MessageBar';
import { useStores } from '@/stores/AppProvider';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

interface ScreenProps {
  header: ReactNode;
  /** True above the tab bar, which then provides the bottom safe area. */
  isTab?: boolean;
  floatingActions?: ReactNode;
  children: ReactNode;
}

/** Lets the end of a list scroll clear of the message bar and the floating buttons. */
export const LIST_END_PADDING = 152;
const SCROLL_END_PADDING = 88;
/** After a tap this close to the bottom, the message or the floating buttons would move under the finger. */
const LOWER_ZONE_HEIGHT = 260;

export function Screen({
  header,
  isTab = false,
  floatingActions,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const lowerZoneTop = useWindowDimensions().height - insets.bottom - LOWER_ZONE_HEIGHT;
  const isMessageOnTop = useStore(
    useStores().feedback,
    ({ message }) => (message?.tapY ?? 0) > lowerZoneTop,
  );
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {children}
      <View style={[styles.overlay, { bottom: isTab ? 0 : insets.bottom }]}>
        {floatingActions}
        {!isMessageOnTop && <MessageBar />}
      </View>
      {isMessageOnTop && (
        <View style={[styles.overlay, { top: insets.top + spacing.sm }]}>
          <MessageBar />
        </View>
      )}
    </View>
  );
}

export function ScrollScreen({ children, ...screenProps }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = SCROLL_END_PADDING + (screenProps.isTab ? 0 : insets.bottom);
  return (
    <Screen {...screenProps}>
      <ScrollView tabIndex={0} contentContainerStyle={[styles.content, { paddingBottom }]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));

import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { useFailureReporter } from '@/components/hooks/useFailureReporter';
import { AppText } from '@/components/ui/AppText';
import { useStores } from '@/stores/AppProvider';
import { radius, spacing } from '@/theme/metrics';

const MESSAGE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;

/** Every screen renders one at its own bottom edge; only the focused screen's is visible. */
export function MessageBar(): ReactElement | null {
  const { t } = useTranslation();
  const { feedback } = useStores();
  const isFocused = useIsFocused();
  const message = useStore(feedback, (state) => (isFocused ? state.message : null));
  const { dismissMessage } = feedback.getState();
  const reportFailure = useFailureReporter();

  // Snackbar's own timer would not restart when one message replaces another.
  useEffect(() => {
    if (!message) return;
    // Android announces the Snackbar's live region by itself.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(dismissMessage, message.undo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, dismissMessage]);

  if (!message) return null;
  const { text, undo } = message;
  return (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={dismissMessage}
      action={
        undo && {
          label: t('common.undo'),
          hitSlop: spacing.xs,
          onPress: () => reportFailure(undo()),
        }
      }
      wrapperStyle={styles.wrapper}
      style={styles.bar}
    >
      <AppText color="inverseOnSurface">{text}</AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative', paddingBottom: 0 },
  bar: {
    marginHorizontal: spacing.lg,
    marginTop: 0,
    marginBottom: spacing.md,
    borderRadius: radius.control,
  },
});

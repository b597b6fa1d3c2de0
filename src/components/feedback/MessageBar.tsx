import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { useFailureReporter } from '@/components/hooks/useFailureReporter';
import { AppText } from '@/components/ui/AppText';
import { TextLink } from '@/components/ui/TextLink';
import { useStores } from '@/stores/AppProvider';
import { radius, spacing } from '@/theme/metrics';
import { useIsTextEnlarged } from '@/theme/theme';

const MESSAGE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;

/** Every screen renders one at its own bottom edge; only the focused screen's is visible. */
export function MessageBar(): ReactElement | null {
  const { t } = useTranslation();
  const { feedback } = useStores();
  const isStacked = useIsTextEnlarged();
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

  function undoChange(): void {
    dismissMessage();
    if (undo) reportFailure(undo());
  }

  // Undo is part of the content, because Snackbar's own action cannot wrap below enlarged text.
  return (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={dismissMessage}
      wrapperStyle={styles.wrapper}
      contentStyle={styles.contentFrame}
      style={styles.bar}
    >
      <View style={[styles.content, !isStacked && styles.row]}>
        <AppText color="inverseOnSurface" style={styles.text}>
          {text}
        </AppText>
        {undo && <TextLink label={t('common.undo')} color="inversePrimary" onPress={undoChange} />}
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative', paddingBottom: 0 },
  contentFrame: { marginHorizontal: spacing.sm, marginVertical: spacing.xxs },
  content: { alignItems: 'flex-start' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  text: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  bar: {
    marginHorizontal: spacing.lg,
    marginTop: 0,
    marginBottom: spacing.md,
    borderRadius: radius.control,
  },
});

import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { AppText } from '@/components/ui/AppText';
import { useStores } from '@/stores/AppProvider';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

interface AppDialogProps {
  title: string;
  actions: ReactNode;
  onDismiss: () => void;
  children: ReactNode;
}

export const DIALOG_PADDING = 20;
const MAX_HEIGHT_FRACTION = 0.85;

/** Open while mounted. */
export function AppDialog({ title, actions, onDismiss, children }: AppDialogProps): ReactElement {
  const styles = useStyles();
  const { registerOpenDialog } = useStores().feedback.getState();
  const insets = useSafeAreaInsets();
  // In points: on iOS, Paper would apply a percentage to the dialog's own content height.
  const maxHeight =
    MAX_HEIGHT_FRACTION * (useWindowDimensions().height - insets.top - insets.bottom);

  useAnnouncement(title);
  useEffect(() => {
    // Paper's Dialog does not move out of the keyboard's way.
    Keyboard.dismiss();
    return registerOpenDialog();
  }, [registerOpenDialog]);

  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <View role="dialog" aria-modal aria-label={title} style={[styles.content, { maxHeight }]}>
          <ScrollView contentContainerStyle={styles.body}>
            <AppText variant="subtitle" role="heading">
              {title}
            </AppText>
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </Dialog>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dialog: {
    marginHorizontal: spacing.lg,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  // Dialog gives its first child a top margin.
  content: { gap: spacing.lg, marginTop: 0, paddingVertical: DIALOG_PADDING },
  body: { gap: spacing.md, paddingHorizontal: DIALOG_PADDING },
  actions: { paddingHorizontal: DIALOG_PADDING },
}));

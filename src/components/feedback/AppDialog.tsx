import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

interface AppDialogProps {
  title: string;
  actions: ReactNode;
  onDismiss: () => void;
  children: ReactNode;
}

/** Open while mounted. */
export function AppDialog({ title, actions, onDismiss, children }: AppDialogProps): ReactElement {
  const styles = useStyles();
  // Paper's Dialog does not move out of the keyboard's way.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <View role="dialog" aria-label={title} style={styles.content}>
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
    maxHeight: '88%',
    marginHorizontal: spacing.lg,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  content: { flexShrink: 1, gap: spacing.lg, marginTop: 0, padding: 20 },
  body: { gap: spacing.md },
  actions: { gap: spacing.sm },
}));

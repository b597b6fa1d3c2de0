import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MessageBar } from '@/components/feedback/MessageBar';
import { useStores } from '@/stores/AppProvider';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

interface FormScreenProps {
  header: ReactNode;
  /** Pinned to the bottom edge, or to the top of the keyboard while it is open. */
  footer: ReactNode;
  children: ReactNode;
}

/** Room below the focused field for its error text or shortcuts. */
const FOCUSED_FIELD_MARGIN = 64;

export function FormScreen({ header, footer, children }: FormScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { dismissMessage } = useStores().feedback.getState();
  // An undo pressed here would change a record that the form has already read.
  useEffect(dismissMessage, [dismissMessage]);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - insets.bottom + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <MessageBar />
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollView: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));

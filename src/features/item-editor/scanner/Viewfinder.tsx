import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useAppTheme } from '@/theme/theme';

interface ViewfinderProps {
  savedMessage: string | undefined;
  /** The code that is being looked up, or null while aiming. */
  pendingBarcode: string | null;
  onCancel: () => void;
}

export function Viewfinder({
  savedMessage,
  pendingBarcode,
  onCancel,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  useAnnouncement(pendingBarcode === null ? undefined : t('scanner.lookingUp'));

  if (pendingBarcode !== null) {
    return (
      <View style={styles.container}>
        <View style={[styles.frame, styles.busyFrame]}>
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
          <AppText variant="bodyStrong" isCentered>
            {t('scanner.lookingUp')}
          </AppText>
          <AppText variant="secondary">{pendingBarcode}</AppText>
        </View>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onCancel}
          style={styles.cancelButton}
        />
      </View>
    );
  }
  return (
    <View style={styles.container}>
      {savedMessage !== undefined && (
        <View style={styles.caption}>
          <Icon name="checkmark-circle" color="success" />
          <AppText variant="bodyStrong">{savedMessage}</AppText>
        </View>
      )}
      <View style={styles.frame} />
      <View style={styles.caption}>
        <AppText variant="bodyStrong" isCentered>
          {t('scanner.instruction')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: 'center', gap: spacing.lg },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 300,
    minHeight: 180,
    padding: spacing.md,
    borderRadius: 20,
    borderWidth: 3,
    borderColor: colors.primary,
  },
  busyFrame: { backgroundColor: colors.surface },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.backdrop,
  },
  cancelButton: { paddingHorizontal: spacing.xxl },
}));

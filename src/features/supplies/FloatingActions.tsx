import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openItemEditor } from '@/components/navigation';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

const BUTTON_SIZE = 56;

/** `boxId` preselects the box that the list is filtered by. */
export function FloatingActions({ boxId }: { boxId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.shadow}>
        <Touchable
          aria-label={t('supplies.scan')}
          onPress={() => openItemEditor({ boxId, mode: 'scan' })}
          style={[styles.button, styles.scanButton]}
        >
          <Icon name="barcode-outline" color="primary" size={22} />
          <AppText variant="button" color="primary">
            {t('supplies.scan')}
          </AppText>
        </Touchable>
      </View>
      <View style={styles.shadow}>
        <Touchable
          aria-label={t('item.add')}
          onPress={() => openItemEditor({ boxId })}
          style={[styles.button, styles.addButton]}
        >
          <Icon name="add" color="onPrimary" size={28} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: spacing.md,
    margin: spacing.lg,
  },
  // A separate view, because the button clips its own shadow.
  shadow: { borderRadius: radius.full, boxShadow: `0 4px 14px ${colors.shadow}` },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: BUTTON_SIZE,
    minHeight: BUTTON_SIZE,
    borderRadius: radius.full,
  },
  scanButton: {
    paddingHorizontal: 18,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.surfaceVariant,
  },
  addButton: { backgroundColor: colors.primary },
}));

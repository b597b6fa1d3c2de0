import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/components/navigation';
import { AppText } from '@/components/ui/AppText';
import { ROUND_BUTTON_SIZE, RoundButton } from '@/components/ui/RoundButton';
import { spacing } from '@/theme/metrics';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

interface StackHeaderProps {
  title?: string;
  /** `close` for screens that slide up, `back` for screens that slide in. */
  dismissKind?: 'back' | 'close';
  onDismiss?: () => void;
  trailing?: ReactNode;
}

export function TabHeader({ title, trailing }: TabHeaderProps): ReactElement {
  return (
    <View style={[styles.header, styles.wrapping]}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

export function StackHeader({
  title,
  dismissKind = 'back',
  onDismiss = navigateBack,
  trailing,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <RoundButton
        icon={dismissKind === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${dismissKind}`)}
        onPress={onDismiss}
      />
      {title !== undefined && (
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
      )}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  wrapping: { flexWrap: 'wrap', alignContent: 'center' },
  trailing: { width: ROUND_BUTTON_SIZE },
});

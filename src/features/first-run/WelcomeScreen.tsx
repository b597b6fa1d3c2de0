import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useRestoreBackup } from '@/components/hooks/useRestoreBackup';
import { useTaskRunner } from '@/components/hooks/useTaskRunner';
import { AppLogo } from '@/components/ui/AppLogo';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Disclaimer } from '@/components/ui/Disclaimer';
import { IconTile } from '@/components/ui/IconTile';
import { spacing } from '@/theme/metrics';
import { useIsTextEnlarged } from '@/theme/theme';

import { FirstRunStep } from './FirstRunStep';

const BENEFITS = [
  { key: 'days', icon: 'speedometer', color: 'primary' },
  { key: 'expiry', icon: 'time', color: 'warning' },
  { key: 'privacy', icon: 'lock-closed', color: 'success' },
] as const;

/** Below this window height the disclaimer would start out of view. */
const COMPACT_HEIGHT = 780;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const restoreBackup = useRestoreBackup();
  const { runTask, runningKind } = useTaskRunner();
  const isTextEnlarged = useIsTextEnlarged();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT || isTextEnlarged;

  const actions = (
    <>
      <Button label={t('firstRun.accept')} onPress={() => router.navigate('/first-run/language')} />
      <Button
        variant="text"
        label={t('firstRun.restore')}
        isBusy={runningKind === 'restore'}
        onPress={() => runTask('restore', restoreBackup)}
      />
    </>
  );
  return (
    <FirstRunStep stepNumber={1} actions={actions}>
      <View style={!isCompact && styles.spaciousLogo}>
        <AppLogo size={isCompact ? 72 : 136} />
      </View>
      <View style={styles.brand}>
        <AppText variant="brand" role="heading" isCentered>
          {t('app.name')}
        </AppText>
        <AppText color="onSurfaceVariant" isCentered>
          {t('app.tagline')}
        </AppText>
      </View>
      {isCompact && <Disclaimer />}
      {BENEFITS.map(({ key, icon, color }) => (
        <View key={key} style={styles.benefit}>
          <IconTile icon={icon} color={color} />
          <View style={styles.benefitText}>
            <AppText variant="bodyStrong">{t(`firstRun.benefits.${key}.title`)}</AppText>
            <AppText variant="secondary">{t(`firstRun.benefits.${key}.body`)}</AppText>
          </View>
        </View>
      ))}
      {!isCompact && <Disclaimer />}
    </FirstRunStep>
  );
}

const styles = StyleSheet.create({
  spaciousLogo: { marginTop: spacing.xl },
  brand: { gap: spacing.xxs, marginBottom: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
});

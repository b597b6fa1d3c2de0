import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { MessageBar } from '@/components/feedback/MessageBar';
import { navigateBack } from '@/components/navigation';
import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/RoundButton';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

interface FirstRunStepProps {
  stepNumber: number;
  heading?: { title: string; body: string };
  actions: ReactNode;
  children: ReactNode;
}

const STEP_NUMBERS = [1, 2, 3];

export function FirstRunStep({
  stepNumber,
  heading,
  actions,
  children,
}: FirstRunStepProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const progressLabel = t('firstRun.step', { number: stepNumber, total: STEP_NUMBERS.length });
  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.header}>
        {stepNumber > 1 && (
          <RoundButton icon="chevron-back" label={t('common.back')} onPress={navigateBack} />
        )}
        <View accessible role="progressbar" aria-label={progressLabel} style={styles.progress}>
          {STEP_NUMBERS.map((number) => (
            <View
              key={number}
              style={[styles.segment, number <= stepNumber && styles.completedSegment]}
            />
          ))}
        </View>
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        {heading && (
          <View style={styles.heading}>
            <AppText variant="title" role="heading">
              {heading.title}
            </AppText>
            <AppText color="onSurfaceVariant">{heading.body}</AppText>
          </View>
        )}
        {children}
      </ScrollView>
      <MessageBar />
      <View style={styles.actions}>{actions}</View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    height: 56,
    paddingHorizontal: spacing.lg,
  },
  progress: { flex: 1, flexDirection: 'row', gap: 6 },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radius.full,
    backgroundColor: colors.outlineVariant,
  },
  completedSegment: { backgroundColor: colors.primary },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  heading: { gap: spacing.sm, marginTop: spacing.md },
  actions: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
}));

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScrollScreen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/ScreenHeader';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Toggle } from '@/components/ui/Toggle';
import { Touchable } from '@/components/ui/Touchable';
import { calculateCompletion } from '@/domain/checklist';
import { CHECKLIST_SECTIONS } from '@/domain/schemas';
import { useChecklistEntries, useHouseholdSupply, useSetting } from '@/stores/selectors';
import { minHeight, spacing } from '@/theme/metrics';

import { ChecklistSectionCard } from './ChecklistSectionCard';

export function ChecklistScreen(): ReactElement {
  const { t } = useTranslation();
  const entries = useChecklistEntries();
  const supply = useHouseholdSupply();
  const [showsHidden, setShowsHidden] = useState(false);
  const completion = calculateCompletion(entries, supply, useSetting('targetDays'));

  const hiddenToggle = (
    <Touchable
      role="switch"
      aria-checked={showsHidden}
      aria-label={t('checklist.showHidden')}
      onPress={() => setShowsHidden(!showsHidden)}
      style={styles.toggle}
    >
      <AppText variant="secondary">{t('checklist.showHidden')}</AppText>
      <Toggle isOn={showsHidden} />
    </Touchable>
  );
  return (
    <ScrollScreen isTab header={<TabHeader title={t('tabs.checklist')} trailing={hiddenToggle} />}>
      <Card>
        <View style={styles.completion}>
          <AppText variant="figure">
            {t('checklist.percent', { percent: completion.percent })}{' '}
            <AppText color="onSurfaceVariant">{t('checklist.ready')}</AppText>
          </AppText>
          <AppText variant="secondary">{t('checklist.doneOfVisible', { ...completion })}</AppText>
        </View>
        <ProgressBar progress={completion.percent / 100} color="success" />
      </Card>
      {CHECKLIST_SECTIONS.map((section) => (
        <ChecklistSectionCard
          key={section}
          section={section}
          entries={entries.filter(
            (entry) => entry.section === section && (showsHidden || !entry.hidden),
          )}
          supply={supply}
        />
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: minHeight.touchTarget,
  },
  completion: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

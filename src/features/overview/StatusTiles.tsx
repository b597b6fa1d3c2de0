import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/components/hooks/useFormatter';
import { useShowSupplies } from '@/components/hooks/useShowSupplies';
import { Columns } from '@/components/layout/Columns';
import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { calculateCompletion } from '@/domain/checklist';
import type { Supply } from '@/domain/supply';
import { useChecklistEntries, useSetting } from '@/stores/selectors';
import { spacing } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';

interface StatusTilesProps {
  supply: Supply;
  expiringCount: number;
}

interface StatusTileProps {
  icon: IconName;
  color: ColorName;
  figure: string;
  caption: string;
  onPress: () => void;
}

export function StatusTiles({ supply, expiringCount }: StatusTilesProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const showSupplies = useShowSupplies();
  const { percent } = calculateCompletion(useChecklistEntries(), supply, useSetting('targetDays'));
  return (
    <Columns>
      <StatusTile
        icon="time"
        color="warning"
        figure={formatNumber(expiringCount)}
        caption={t('overview.expireSoon', { count: expiringCount })}
        onPress={() => showSupplies('expiring')}
      />
      <StatusTile
        icon="checkbox"
        color="success"
        figure={t('checklist.percent', { percent })}
        caption={t('overview.ofChecklist')}
        onPress={() => router.navigate('/checklist')}
      />
    </Columns>
  );
}

function StatusTile({ icon, color, figure, caption, onPress }: StatusTileProps): ReactElement {
  return (
    <TouchableCard aria-label={`${figure} ${caption}`} onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="figure">{figure}</AppText>
        <AppText variant="secondary">{caption}</AppText>
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  text: { flex: 1 },
});

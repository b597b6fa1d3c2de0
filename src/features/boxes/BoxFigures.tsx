import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/components/hooks/useFormatter';
import { Columns } from '@/components/layout/Columns';
import { AppText } from '@/components/ui/AppText';
import type { BoxSummary } from '@/domain/boxSummary';

export function BoxFigures({ summary }: { summary: BoxSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDays, formatNumber, formatWeight } = useFormatter();
  const { supply, itemCount, weightGrams, isWeightIncomplete } = summary;
  return (
    <Columns weights={[1, 0.8, 1.2]}>
      <Figure value={formatDays(supply.daysOfSupply)} caption={t('boxes.ofSupply')} />
      <Figure value={formatNumber(itemCount)} caption={t('boxes.itemUnit', { count: itemCount })} />
      <Figure
        value={formatWeight(weightGrams) + (isWeightIncomplete ? '+' : '')}
        caption={isWeightIncomplete ? t('boxes.weightIncomplete') : t('boxes.weight')}
      />
    </Columns>
  );
}

function Figure({ value, caption }: { value: string; caption: string }): ReactElement {
  return (
    <View>
      <AppText variant="heading">{value}</AppText>
      <AppText variant="secondary">{caption}</AppText>
    </View>
  );
}

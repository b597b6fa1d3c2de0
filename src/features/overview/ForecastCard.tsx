import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/components/hooks/useFormatter';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Overline } from '@/components/ui/SectionHeader';
import { calculateForecast, sampleForecastByMonth } from '@/domain/forecast';
import { useItems, useMembers, useToday } from '@/stores/selectors';
import { spacing } from '@/theme/metrics';

import { ForecastChart } from './ForecastChart';

export function ForecastCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndMonth, formatDayFigure, formatDays } = useFormatter();
  const items = useItems();
  const members = useMembers();
  const today = useToday();
  const steps = useMemo(() => calculateForecast(items, members, today), [items, members, today]);
  const [currentStep, nextDrop] = steps;
  const currentDays = formatDays(currentStep?.daysOfSupply ?? null);

  return (
    <>
      <Overline>{t('forecast.title')}</Overline>
      <Card>
        <View style={styles.summary}>
          <AppText variant="heading">
            {nextDrop
              ? t('forecast.nextDrop', { date: formatDayAndMonth(nextDrop.date) })
              : t('forecast.noDrop')}
          </AppText>
          <AppText variant="secondary">
            {nextDrop?.causeItem
              ? t('forecast.cause', {
                  name: nextDrop.causeItem.name,
                  before: currentDays,
                  after: formatDayFigure(nextDrop.daysOfSupply),
                })
              : t('forecast.steady', { days: currentDays })}
          </AppText>
        </View>
        <ForecastChart points={sampleForecastByMonth(steps, today)} />
        <AppText variant="secondary">{t('forecast.assumption')}</AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.xxs } });

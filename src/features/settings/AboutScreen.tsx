import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScrollScreen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/ScreenHeader';
import { AppLogo } from '@/components/ui/AppLogo';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Disclaimer } from '@/components/ui/Disclaimer';
import { Overline } from '@/components/ui/SectionHeader';
import { useServices } from '@/stores/AppProvider';
import { spacing } from '@/theme/metrics';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const sections = [
    { title: t('about.method'), paragraphs: [t('about.formula'), t('about.advice')] },
    {
      title: t('about.privacy'),
      paragraphs: [t('about.localData'), t('about.lookup'), t('about.deviceBackup')],
    },
    {
      title: t('about.credits'),
      paragraphs: [t('app.productDataCredit'), t('about.foodCredit'), t('about.assetCredit')],
    },
  ];
  return (
    <ScrollScreen header={<StackHeader title={t('about.title')} />}>
      <View style={styles.brand}>
        <AppLogo size={80} />
        <AppText variant="figure">{t('app.name')}</AppText>
        <AppText variant="secondary">{t('about.version', { version: appVersion })}</AppText>
      </View>
      <Disclaimer />
      {sections.map(({ title, paragraphs }) => (
        <Fragment key={title}>
          <Overline>{title}</Overline>
          <Card>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph}>{paragraph}</AppText>
            ))}
          </Card>
        </Fragment>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.sm },
});

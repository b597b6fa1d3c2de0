import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openHousehold, openItemEditor } from '@/components/navigation';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { spacing } from '@/theme/metrics';

import { DaysRing } from './DaysRing';

interface SetupCardProps {
  hasItems: boolean;
  hasMembers: boolean;
}

function getMissingPart({
  hasItems,
  hasMembers,
}: SetupCardProps): 'household' | 'supplies' | 'both' {
  if (hasItems) return 'household';
  return hasMembers ? 'supplies' : 'both';
}

/** Stands in for the figure until there are both members and items. */
export function SetupCard(props: SetupCardProps): ReactElement {
  const { t } = useTranslation();
  const { hasItems, hasMembers } = props;
  const missingPart = getMissingPart(props);
  return (
    <Card style={styles.card}>
      <DaysRing days={null} />
      <View style={styles.text}>
        <AppText variant="subtitle" role="heading" isCentered>
          {t(`overview.setup.${missingPart}.title`)}
        </AppText>
        <AppText color="onSurfaceVariant" isCentered>
          {t(`overview.setup.${missingPart}.body`)}
        </AppText>
      </View>
      <Button
        variant={hasMembers ? 'secondary' : 'primary'}
        icon="people"
        label={t('overview.addHousehold')}
        onPress={openHousehold}
      />
      {!hasItems && (
        <Button
          variant={hasMembers ? 'primary' : 'secondary'}
          icon="add"
          label={t('overview.addSupplies')}
          onPress={openItemEditor}
        />
      )}
    </Card>
  );
}

export function WaterTip(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.tip}>
      <IconTile icon="bulb" color="warning" />
      <AppText variant="secondary">
        <AppText variant="secondaryStrong">{t('overview.tipTitle')}</AppText>{' '}
        {t('overview.tipBody')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xl },
  text: { gap: spacing.sm, marginVertical: spacing.sm },
  tip: { flexDirection: 'row', alignItems: 'center' },
});

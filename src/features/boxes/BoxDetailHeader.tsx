import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openHousehold, openItemEditor } from '@/components/navigation';
import { ResourceTiles } from '@/components/supply/ResourceTiles';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import { summarizeBox } from '@/domain/boxSummary';
import type { Box, Item } from '@/domain/schemas';
import { useMembers, useWarningWindow } from '@/stores/selectors';
import { spacing } from '@/theme/metrics';

import { BoxFigures } from './BoxFigures';
import { BoxPrintButtons } from './BoxPrintButtons';

interface BoxDetailHeaderProps {
  /** Undefined for the unassigned items. */
  box: Box | undefined;
  items: readonly Item[];
}

export function BoxDetailHeader({ box, items }: BoxDetailHeaderProps): ReactElement {
  const { t } = useTranslation();
  const members = useMembers();
  const summary = summarizeBox(items, members, useWarningWindow());
  const { name, location, note } = box ?? { name: t('boxes.unassigned'), location: '', note: '' };

  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <AppText variant="title" role="heading">
          {name}
        </AppText>
        {location !== '' && (
          <View style={styles.location}>
            <Icon name="location-outline" size={16} />
            <AppText color="onSurfaceVariant">{location}</AppText>
          </View>
        )}
        {note !== '' && <AppText variant="secondary">{note}</AppText>}
      </View>
      <Card style={styles.card}>
        <BoxFigures summary={summary} />
        <ResourceTiles supply={summary.supply} />
        {summary.expiredCount > 0 && (
          <AppText variant="secondary">
            {t('overview.expiredNote', { count: summary.expiredCount })}
          </AppText>
        )}
      </Card>
      {members.length === 0 && (
        <Notice
          icon="people"
          color="primary"
          text={t('boxes.noHousehold')}
          action={{ label: t('overview.addHousehold'), onPress: openHousehold }}
        />
      )}
      <BoxPrintButtons box={{ name, location }} items={items} />
      <View style={styles.listHeader}>
        <AppText variant="bodyStrong" role="heading">
          {box ? t('boxes.contents') : t('boxes.unassignedContents')}
        </AppText>
        <TextLink label={t('item.add')} onPress={() => openItemEditor({ boxId: box?.id })} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg },
  title: { gap: spacing.xxs, paddingHorizontal: spacing.xs },
  location: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  card: { gap: spacing.lg },
  listHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.xs,
    paddingLeft: spacing.xs,
  },
});

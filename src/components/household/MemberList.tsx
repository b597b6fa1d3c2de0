import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFailureReporter } from '@/components/hooks/useFailureReporter';
import { Columns } from '@/components/layout/Columns';
import { openMemberEditor } from '@/components/navigation';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { MEMBER_TYPES, type Member, type MemberType } from '@/domain/schemas';
import { useStores } from '@/stores/AppProvider';
import { useMembers } from '@/stores/selectors';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

/** The members, and one button per type that adds a member with a default name and kcal. */
export function MemberList(): ReactElement {
  const { t } = useTranslation();
  const members = useMembers();
  const { addMember } = useStores().members.getState();
  const reportFailure = useFailureReporter();

  function addDefaultMember(type: MemberType): void {
    reportFailure(addMember(type, (number) => t(`household.defaultName.${type}`, { number })));
  }

  // The buttons come first, so that they stay under the finger while the list grows.
  return (
    <>
      <Columns>
        {MEMBER_TYPES.map((type) => (
          <Button
            key={type}
            variant="secondary"
            icon="add"
            label={t(`household.type.${type}`)}
            accessibilityLabel={t(`household.add.${type}`)}
            onPress={() => addDefaultMember(type)}
          />
        ))}
      </Columns>
      {members.length > 0 && (
        <RowGroup>
          {members.map((member) => (
            <MemberRow key={member.id} member={member} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

function MemberRow({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [initial = ''] = member.name;
  return (
    <ListRow
      title={member.name}
      titleVariant="bodyStrong"
      subtitle={t('household.memberDetail', {
        type: t(`household.type.${member.type}`),
        kcal: member.dailyKcal,
      })}
      leading={
        <View style={styles.avatar}>
          <AppText
            variant="bodyStrong"
            color={member.type === 'adult' ? 'primary' : 'other'}
            maxFontSizeMultiplier={1.4}
          >
            {initial.toUpperCase()}
          </AppText>
        </View>
      }
      onPress={() => openMemberEditor(member.id)}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 44,
    minHeight: 44,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceVariant,
  },
}));

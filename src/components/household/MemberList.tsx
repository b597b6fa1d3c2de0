import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFailureReporter } from '@/components/hooks/useFailureReporter';
import { Columns } from '@/components/layout/Columns';
import { openMemberEditor } from '@/components/navigation';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { MEMBER_TYPES, type Member, type MemberType } from '@/domain/schemas';
import { useStores } from '@/stores/AppProvider';
import { useMembers } from '@/stores/selectors';

const MEMBER_ICONS = {
  adult: { icon: 'person', color: 'primary' },
  child: { icon: 'happy', color: 'other' },
} as const;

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
  return (
    <ListRow
      title={member.name}
      titleVariant="bodyStrong"
      subtitle={t('household.memberDetail', {
        type: t(`household.type.${member.type}`),
        kcal: member.dailyKcal,
      })}
      leading={<IconTile {...MEMBER_ICONS[member.type]} size={44} />}
      onPress={() => openMemberEditor(member.id)}
    />
  );
}

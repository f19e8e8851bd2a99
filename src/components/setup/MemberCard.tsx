import { memo, type ReactElement } from 'react';
import { colors } from '../../config/theme';
import type { MemberRow } from '../../hooks/setup/usePeople';
import { ROLE_DETAILS } from '../../types/setup';
import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';

interface MemberCardProps {
  member: MemberRow;
  onOpen(id: string): void;
}

function MemberCard({ member, onOpen }: MemberCardProps): ReactElement {
  return (
    <Card onPress={() => onOpen(member.id)}>
      <ListRow
        icon={ROLE_DETAILS[member.role].icon}
        tone={member.deactivatedAt ? 'neutral' : 'brand'}
        title={member.fullName}
        subtitle={member.description}
      >
        <Icon name="chevron-right" color={colors.muted} />
      </ListRow>
    </Card>
  );
}

export default memo(MemberCard);

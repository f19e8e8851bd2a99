import type { Privilege } from '@wardtally/domain';
import { memo, type ReactElement } from 'react';
import { tones } from '../../config/theme';
import {
  NO_TARGET_DISPLAY,
  PRIVILEGE_STATUS_DISPLAY,
  SUPERVISION_DISPLAY,
} from '../../types/procedures';
import AppText from '../AppText';
import Card from '../Card';
import Column from '../Column';
import ListRow from '../ListRow';
import Notice from '../Notice';
import ProgressBar from '../ProgressBar';
import Row from '../Row';
import StatusPill from '../StatusPill';

interface PrivilegeCardProps {
  privilege: Privilege;
  showsDepartment: boolean;
  onOpen?(privilege: Privilege): void;
}

function PrivilegeCard({
  privilege,
  showsDepartment,
  onOpen,
}: PrivilegeCardProps): ReactElement {
  const { procedureName, departmentName, completed, target, status } =
    privilege;
  const supervision = SUPERVISION_DISPLAY[privilege.supervision];
  const isAchieved = status === 'achieved';
  const tone = isAchieved ? 'done' : 'brand';
  const pill =
    target > 0 ? PRIVILEGE_STATUS_DISPLAY[status] : NO_TARGET_DISPLAY;
  return (
    <Card testID="privilege" onPress={onOpen && (() => onOpen(privilege))}>
      <ListRow
        icon={isAchieved ? 'shield-check' : 'shield-outline'}
        tone={tone}
        title={procedureName}
        subtitle={
          showsDepartment
            ? `${departmentName}\n${supervision.label}`
            : supervision.label
        }
      >
        <StatusPill {...pill} />
      </ListRow>
      {target > 0 ? (
        <Row>
          <Column isFlexible>
            <ProgressBar
              label="Progress"
              progress={completed / target}
              color={tones[tone].text}
            />
          </Column>
          <AppText variant="rowTitle">
            {completed} of {target}
          </AppText>
        </Row>
      ) : (
        <AppText variant="rowTitle">{completed} completed</AppText>
      )}
      <AppText variant="caption">{supervision.description}</AppText>
      {privilege.supervisionReason ? (
        <Notice
          tone="brand"
          icon="account-check-outline"
          message={`Level set by a coordinator: ${privilege.supervisionReason}`}
        />
      ) : null}
    </Card>
  );
}

export default memo(PrivilegeCard);

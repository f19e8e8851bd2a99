import type { Catalog, Membership } from '@wardtally/domain';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import ConfirmDialog from '../../components/ConfirmDialog';
import DiscardDialog from '../../components/DiscardDialog';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import DepartmentField from '../../components/setup/DepartmentField';
import RoleField from '../../components/setup/RoleField';
import SaveErrorNotice from '../../components/setup/SaveErrorNotice';
import { useMemberEditor } from '../../hooks/setup/useMemberEditor';
import { useSession } from '../../hooks/useSession';
import { formatInstant } from '../../services/format';
import {
  describeDeactivation,
  describeRoleChange,
} from '../../services/setup/memberText';
import { ROLE_DETAILS } from '../../types/setup';

interface MemberFormProps {
  member: Membership;
  catalog: Catalog;
}

export default function MemberForm({
  member,
  catalog,
}: MemberFormProps): ReactElement {
  const { fullName, deactivatedAt, version } = member;
  const isSelf = useSession().user.id === member.id;
  const editor = useMemberEditor(member);
  const { control, write, deactivation, deactivationDialog } = editor;
  return (
    <>
      <ScrollBody>
        <Card>
          <ListRow
            icon={ROLE_DETAILS[member.role].icon}
            title={fullName}
            subtitle={member.email}
          />
          {deactivatedAt && (
            <Notice
              tone="neutral"
              message={`Deactivated on ${formatInstant(deactivatedAt)}. Their records are kept.`}
            />
          )}
        </Card>
        <RoleField control={control} name="role" />
        {editor.isRoleChanged && !deactivatedAt && (
          <Notice tone="pending" message={describeRoleChange(member, isSelf)} />
        )}
        <DepartmentField
          control={control}
          name="homeDepartmentId"
          catalog={catalog}
          label="Home department"
        />
      </ScrollBody>
      <ScreenFooter>
        <SaveErrorNotice
          write={write}
          onLoadLatest={editor.loadLatestVersion}
        />
        <ButtonRow>
          {!deactivatedAt && (
            <Button
              label="Deactivate"
              variant="dangerOutline"
              onPress={deactivationDialog.open}
            />
          )}
          <Button
            label={deactivatedAt ? 'Reactivate' : 'Save'}
            isLoading={write.isPending}
            onPress={editor.saveMember}
          />
        </ButtonRow>
      </ScreenFooter>
      <ConfirmDialog
        isVisible={deactivationDialog.isOpen}
        icon="account-off-outline"
        title={`Deactivate ${isSelf ? 'yourself' : fullName}?`}
        message={describeDeactivation(member, isSelf)}
        confirmLabel="Deactivate"
        isDestructive
        isLoading={deactivation.isPending}
        onConfirm={() => deactivation.run({ version })}
        onCancel={deactivationDialog.close}
      >
        <SaveErrorNotice write={deactivation} />
      </ConfirmDialog>
      <DiscardDialog {...editor.discardGuard.dialogProps} />
    </>
  );
}

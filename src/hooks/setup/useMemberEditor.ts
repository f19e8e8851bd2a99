import {
  membershipFieldsSchema,
  type Membership,
  type MembershipFields,
  type MembershipUpdate,
  type VersionBody,
} from '@wardtally/domain';
import type { Control } from 'react-hook-form';
import { MEMORY_ONLY } from '../../services/cache/queryClient';
import { CATALOG_QUERY_KEY } from '../../services/catalog';
import { MEMBERSHIPS_QUERY_KEY } from '../../services/setup/setupQueries';
import { showSuccessToast } from '../../services/toast';
import { useApiQuery, type ApiQuery } from '../useApiQuery';
import type { AsyncAction } from '../useAsyncAction';
import type { DiscardGuard } from '../useDiscardGuard';
import { useDisclosure, type Disclosure } from '../useDisclosure';
import { useOnlineWrite } from '../useOnlineWrite';
import { useSession } from '../useSession';
import { useVersionedForm } from './useVersionedForm';

export interface MemberEditor {
  control: Control<MembershipFields>;
  isRoleChanged: boolean;
  /** Also reactivates a deactivated member. */
  saveMember(): void;
  write: Omit<AsyncAction, 'run'>;
  loadLatestVersion?(): void;
  deactivationDialog: Disclosure;
  deactivation: AsyncAction<[VersionBody]>;
  discardGuard: DiscardGuard;
}

export function useMembership(id: string): ApiQuery<Membership> {
  const { api } = useSession();
  return useApiQuery({
    queryKey: [...MEMBERSHIPS_QUERY_KEY, id],
    queryFn: () => api.setup.getMembership(id),
    ...MEMORY_ONLY,
  });
}

export function useMemberEditor({
  id,
  fullName,
  role,
  homeDepartmentId,
  deactivatedAt,
  version,
}: Membership): MemberEditor {
  const { form, baseVersion, loadLatestVersion, discardGuard } =
    useVersionedForm(membershipFieldsSchema, {
      version,
      fields: { role, homeDepartmentId },
    });
  const deactivationDialog = useDisclosure();

  const write = useOnlineWrite({
    send: (api, update: MembershipUpdate, metadata) =>
      deactivatedAt
        ? api.setup.reactivateMembership(id, update, metadata)
        : api.setup.updateMembership(id, update, metadata),
    queryKeys: [CATALOG_QUERY_KEY],
    onSuccess() {
      showSuccessToast(
        `${fullName} ${deactivatedAt ? 'reactivated' : 'saved'}`,
      );
      discardGuard.leaveScreen();
    },
  });

  const deactivation = useOnlineWrite({
    send: (api, body: VersionBody, metadata) =>
      api.setup.deactivateMembership(id, body, metadata),
    queryKeys: [CATALOG_QUERY_KEY],
    onSuccess() {
      deactivationDialog.close();
      showSuccessToast(`${fullName} deactivated`);
      discardGuard.leaveScreen();
    },
  });

  return {
    control: form.control,
    isRoleChanged: form.watch('role') !== role,
    saveMember: form.handleSubmit(fields =>
      write.run({ ...fields, version: baseVersion }),
    ),
    write,
    loadLatestVersion,
    deactivationDialog: {
      ...deactivationDialog,
      open() {
        deactivation.clearError();
        deactivationDialog.open();
      },
    },
    deactivation,
    discardGuard,
  };
}

import type { ReactElement } from 'react';
import LoadFallback from '../../components/LoadFallback';
import Screen from '../../components/Screen';
import { useMembership } from '../../hooks/setup/useMemberEditor';
import { combineLoadStates } from '../../hooks/useApiQuery';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useCatalog } from '../../hooks/useCatalog';
import MemberForm from './MemberForm';

export default function MemberEditorScreen(): ReactElement {
  const membership = useMembership(useRouteParams<'MemberEditor'>().id);
  const catalog = useCatalog();
  return (
    <Screen title="Edit person">
      {membership.data && catalog.data ? (
        <MemberForm member={membership.data} catalog={catalog.data} />
      ) : (
        <LoadFallback loadState={combineLoadStates(membership, catalog)} />
      )}
    </Screen>
  );
}

import type { Conference, ConferenceDeletion } from '@wardtally/domain';
import {
  CONFERENCE_LIST_QUERY_KEY,
  ROSTER_QUERY_KEY,
} from '../../services/conferences/conferenceQueries';
import { showErrorToast, showSuccessToast } from '../../services/toast';
import { useAppNavigation } from '../useAppNavigation';
import type { AsyncAction } from '../useAsyncAction';
import { useDisclosure, type Disclosure } from '../useDisclosure';
import { useOnlineWrite } from '../useOnlineWrite';
import { useServices } from '../useServices';
import { useSession } from '../useSession';
import { useSystemSheet, type SystemSheet } from '../useSystemSheet';

export interface ConferenceActions {
  shareLink: SystemSheet;
  deletion: AsyncAction<[ConferenceDeletion]>;
  deleteDialog: Disclosure;
  openCode(): void;
  openEditor(): void;
}

export function useConferenceActions(
  { id, title }: Conference,
  onDeleted: () => void,
): ConferenceActions {
  const navigation = useAppNavigation();
  const session = useSession();
  const { shareUrl } = useServices();
  const deleteDialog = useDisclosure();

  const shareLink = useSystemSheet({
    fetchContent: () => session.api.conferences.getProjectorLink(id),
    presentContent: ({ url }) => shareUrl(url),
    onError: showErrorToast,
  });

  const deletion = useOnlineWrite({
    send: (api, input: ConferenceDeletion, metadata) =>
      api.conferences.deleteConference(id, input, metadata),
    queryKeys: [CONFERENCE_LIST_QUERY_KEY],
    onSuccess() {
      deleteDialog.close();
      showSuccessToast('Conference deleted');
      onDeleted();
    },
    // After a version conflict, the next attempt needs the latest version.
    onError: () =>
      session.queryClient.invalidateQueries({ queryKey: ROSTER_QUERY_KEY }),
  });

  return {
    shareLink,
    deletion,
    deleteDialog,
    openCode: () =>
      navigation.navigate('ConferenceCode', { conferenceId: id, title }),
    openEditor: () =>
      navigation.navigate('EditConference', { conferenceId: id }),
  };
}

import { AUTHORS_PER_RELEASE, type EvaluationRelease } from '@wardtally/domain';
import { useCallback, type ReactElement } from 'react';
import ReleaseCard from '../../components/evaluations/ReleaseCard';
import ListBody from '../../components/ListBody';
import { useEvaluationReleases } from '../../hooks/evaluations/useEvaluationReleases';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export default function ReleaseListBody({
  subjectId,
}: {
  subjectId?: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const releases = useEvaluationReleases({ subjectId });
  const openRelease = useCallback(
    (release: EvaluationRelease) =>
      navigation.navigate('EvaluationRelease', { release }),
    [navigation],
  );
  return (
    <ListBody
      key={subjectId}
      loadState={releases}
      items={releases.items}
      getKey={release => release.id}
      renderItem={release => (
        <ReleaseCard release={release} onOpen={openRelease} />
      )}
      emptyState={{
        icon: 'account-group-outline',
        title: 'No pooled evaluations yet',
        message: `A set appears here, without names or dates, once ${AUTHORS_PER_RELEASE} trainees have answered the same form.`,
      }}
    />
  );
}

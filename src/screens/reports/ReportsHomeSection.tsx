import type { ReactElement } from 'react';
import SectionLoadStatus from '../../components/SectionLoadStatus';
import FigureCard from '../../components/FigureCard';
import Grid from '../../components/Grid';
import { useTraineeOverview } from '../../hooks/reports/useTraineeOverview';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { listProgramFigures } from '../../services/reports/programFigures';

function formatFigure(count: number, totalCount?: number): string {
  return totalCount ? `${count} of ${totalCount}` : String(count);
}

export default function ReportsHomeSection(): ReactElement | null {
  const navigation = useAppNavigation();
  const overview = useTraineeOverview();
  if (!overview.data && overview.error) {
    return <SectionLoadStatus loadState={overview} itemsLabel="trainees" />;
  }
  if (overview.data?.length === 0) {
    return null;
  }
  // While loading, the cards hold their space, so that no tile moves under a tap.
  return (
    <Grid>
      {listProgramFigures(overview.data ?? []).map(
        ({ filter, caption, icon, tone, count, totalCount }) => (
          <FigureCard
            key={filter}
            icon={icon}
            tone={count > 0 ? tone : 'neutral'}
            figure={overview.data ? formatFigure(count, totalCount) : '–'}
            caption={caption}
            onPress={() => navigation.navigate('Trainees', { filter })}
          />
        ),
      )}
    </Grid>
  );
}

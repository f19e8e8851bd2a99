import type { ReactElement } from 'react';
import SectionLoadStatus from '../../components/auth/SectionLoadStatus';
import FigureCard from '../../components/FigureCard';
import Grid from '../../components/Grid';
import { useTraineeOverview } from '../../hooks/reports/useTraineeOverview';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { listProgramFigures } from '../../services/reports/programFigures';

export default function ReportsHomeSection(): ReactElement | null {
  const navigation = useAppNavigation();
  const overview = useTraineeOverview();
  if (!overview.data) {
    return <SectionLoadStatus loadState={overview} itemsLabel="trainees" />;
  }
  if (overview.data.length === 0) {
    return null;
  }
  return (
    <Grid>
      {listProgramFigures(overview.data).map(
        ({ filter, caption, icon, tone, count, totalCount }) => (
          <FigureCard
            key={filter}
            icon={icon}
            tone={count > 0 ? tone : 'neutral'}
            figure={totalCount ? `${count} of ${totalCount}` : String(count)}
            caption={caption}
            onPress={() => navigation.navigate('Trainees', { filter })}
          />
        ),
      )}
    </Grid>
  );
}

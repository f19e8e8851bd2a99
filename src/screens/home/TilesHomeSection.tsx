import { useMemo, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import Grid from '../../components/Grid';
import HomeTile from '../../components/home/HomeTile';
import { listLinks } from '../../config/screens';
import { useOpenRoute } from '../../hooks/useAppNavigation';
import { usePendingCounts } from '../../hooks/usePendingCounts';
import { useSession } from '../../hooks/useSession';

export default function TilesHomeSection(): ReactElement {
  const { role } = useSession().user;
  const openRoute = useLatestCallback(useOpenRoute());
  const pendingCounts = usePendingCounts();
  const links = useMemo(
    () => listLinks(role).filter(link => link.tileColor),
    [role],
  );

  return (
    <Grid>
      {links.map(link => (
        <HomeTile
          key={link.name}
          link={link}
          pendingCount={pendingCounts[link.name] ?? 0}
          onPress={openRoute}
        />
      ))}
    </Grid>
  );
}

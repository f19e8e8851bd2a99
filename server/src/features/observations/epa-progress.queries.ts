import { MAX_EPA_PROGRESS_POINTS, type EpaProgress } from '@wardtally/domain';
import { sql } from 'kysely';
import type { Queryable } from '../../db/database';

/** Lists the EPAs of which the trainee has a completed, undisputed observation. */
export async function listEpaProgress(
  database: Queryable,
  traineeId: string,
): Promise<EpaProgress[]> {
  const { rows } = await sql<EpaProgress>`
    with ratings as (
      select id, "epaId", "epaVersion", "observedAt", level,
        count(*) over (partition by "epaId") as "observationCount",
        row_number() over (partition by "epaId" order by "observedAt" desc, id desc) as recency
      from observations
      where "traineeId" = ${traineeId} and status = 'completed' and "disputedAt" is null
    )
    select ratings."epaId", "observationCount",
      json_agg(
        json_build_object(
          'observationId', id,
          'observedAt', "observedAt",
          'level', level,
          'levelCount', cardinality(levels),
          'levelLabel', levels[level]
        ) order by recency desc
      ) as points
    from ratings
    join epa_versions
      on epa_versions."epaId" = ratings."epaId" and epa_versions.version = "epaVersion"
    where recency <= ${MAX_EPA_PROGRESS_POINTS}
    group by ratings."epaId", "observationCount"
  `.execute(database);
  return rows;
}

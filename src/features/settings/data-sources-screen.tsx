import { useQuery } from '@tanstack/react-query';
import { groups } from 'd3-array';
import { Fragment } from 'react';

import { POPULATION_VINTAGE } from '../../domain/geo/areas';
import { formatDate } from '../../domain/calendar';
import { DATA_SOURCES } from '../../domain/data-sources';
import { VIOLATION_BASELINES } from '../../domain/housing/violation-baselines';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { GroupLabel } from '../../ui/headings';
import { ListRow } from '../../ui/list-row';
import { ScrollScreen } from '../../ui/scroll-screen';
import { readLatestSourceDates } from '../../use-cases/settings/cache';

const SOURCES_BY_PUBLISHER = groups(Object.entries(DATA_SOURCES), ([, source]) => source.publisher);

const BUNDLED_DATA = [
  { title: 'Citywide violation comparisons', subtitle: `As of ${formatDate(VIOLATION_BASELINES.asOf)}` },
  {
    title: 'Citywide rat inspection comparisons',
    subtitle: `As of ${formatDate(VIOLATION_BASELINES.failedRatInspections.asOf)}`,
  },
  { title: 'Population by ZIP', subtitle: `U.S. Census Bureau, ${POPULATION_VINTAGE.zip}` },
  { title: 'Population by precinct', subtitle: `U.S. Census Bureau, ${POPULATION_VINTAGE.precinct}` },
];

export function DataSourcesScreen() {
  const { database } = useServices();
  const query = useQuery({ queryKey: ['sourceDates'], queryFn: () => readLatestSourceDates(database) });

  function describeDate(sourceKey: string): string {
    if (query.data === undefined) return query.isError ? 'Date unknown' : 'Loading…';
    const asOf = query.data.get(sourceKey);
    return asOf === undefined ? 'No copy on this phone' : `As of ${formatDate(asOf)}`;
  }

  return (
    <ScrollScreen
      variant="plain"
      title="Data sources"
      caption="The app reads public records directly. Each date is that of the newest copy on this phone."
    >
      {query.isLoadingError && (
        <Banner
          message="Couldn’t read the dates."
          action={{ label: 'Retry', onPress: () => void query.refetch() }}
        />
      )}
      {SOURCES_BY_PUBLISHER.map(([publisher, sources]) => (
        <Fragment key={publisher}>
          <GroupLabel title={publisher} />
          <Card>
            {sources.map(([sourceKey, { name }]) => (
              <ListRow key={sourceKey} title={name} subtitle={describeDate(sourceKey)} />
            ))}
          </Card>
        </Fragment>
      ))}
      <GroupLabel title="Built into the app" />
      <Card>
        {BUNDLED_DATA.map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </Card>
    </ScrollScreen>
  );
}

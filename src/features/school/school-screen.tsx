import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MissingRecordScreen, UnavailableRecordScreen } from '../../components/record-state-screens';
import { AsOfHeading } from '../../components/report/as-of-heading';
import { FreshnessBanner } from '../../components/report/freshness-banner';
import { DATA_CAVEAT } from '../../domain/data-sources';
import { joinDetails } from '../../domain/format';
import { parseDbn, type ZoneLevel } from '../../domain/schools/school';
import { useModel, type ObservedModel } from '../../hooks/use-model';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { useToday } from '../../hooks/use-today';
import { CardListItem } from '../../ui/card';
import { SectionHeading } from '../../ui/headings';
import { ListScreen } from '../../ui/list-screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import type { ReadResource } from '../../use-cases/resources/resource';
import { buildSchoolModel, type SchoolModel } from '../../use-cases/school/school-model';
import { ResultsCard } from './results-card';
import { useZoneAddresses } from './use-zone-addresses';
import { ZoneAddressesHeader, ZoneAddressRow } from './zone-addresses';
import { ZoneCard } from './zone-card';

const RECORD_NAME = 'School';
const MISSING_MESSAGE =
  'The link may be incomplete, or the school may have closed. Search for its name instead.';
const ZONE_LEVEL_LABELS: Record<ZoneLevel, string> = {
  elementary: 'Elementary',
  middle: 'Middle',
  high: 'High',
};

export function SchoolScreen() {
  const dbn = parseDbn(useLocalSearchParams().dbn);
  if (dbn === null) return <MissingRecordScreen recordName={RECORD_NAME} message={MISSING_MESSAGE} />;
  return <SchoolLoader key={dbn} dbn={dbn} />;
}

function SchoolLoader({ dbn }: { dbn: string }) {
  const { model, retry, refresh } = useModel(
    useCallback((read: ReadResource) => buildSchoolModel(dbn, read), [dbn]),
  );
  if (model.status === 'found') return <SchoolView model={model} retry={retry} refresh={refresh} />;
  if (model.status === 'notFound')
    return <MissingRecordScreen recordName={RECORD_NAME} message={MISSING_MESSAGE} />;
  return (
    <UnavailableRecordScreen recordName={RECORD_NAME} status={model.status} onRetry={() => void retry()} />
  );
}

function SchoolView({ model, retry, refresh }: ObservedModel<Extract<SchoolModel, { status: 'found' }>>) {
  const { school } = model;
  const today = useToday();
  const pullToRefresh = usePullToRefresh(refresh);
  const [selectedLevel, setSelectedLevel] = useState<ZoneLevel | null>(null);
  const zones = model.zones.status === 'ready' ? model.zones.data.zones : [];
  const zone = zones.find(({ level }) => level === selectedLevel) ?? zones[0] ?? null;
  const list = useZoneAddresses(school.dbn, zone);
  const handleRetry = () => void retry();

  return (
    <ListScreen
      variant="band"
      title={school.name}
      subtitle={[school.address, school.borough].filter(Boolean).join(', ')}
      caption={joinDetails(school.gradeRange && `Grades ${school.gradeRange}`, `School code ${school.dbn}`)}
      refresh={pullToRefresh}
      list={{
        data: list.addresses,
        keyExtractor: ({ lot }) => lot.bbl,
        renderItem: ({ item, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === list.addresses.length - 1}>
            <ZoneAddressRow address={item} />
          </CardListItem>
        ),
        ListFooterComponent: (
          <Text variant="caption" style={styles.footer}>
            {DATA_CAVEAT}
          </Text>
        ),
      }}
    >
      <View style={styles.fullBleed}>
        <FreshnessBanner freshness={model.freshness} onRetry={handleRetry} />
      </View>
      <AsOfHeading title="Results" asOf={model.resultsAsOf} today={today} />
      <ResultsCard metrics={model.metrics} schoolYear={model.schoolYear} />

      <SectionHeading title="Zone" />
      {zone !== null && zones.length > 1 && (
        <SegmentedControl
          label="Zone level"
          options={zones.map(({ level }) => ({ value: level, label: ZONE_LEVEL_LABELS[level] }))}
          selectedValue={zone.level}
          onSelect={setSelectedLevel}
          style={styles.levels}
        />
      )}
      <ZoneCard school={school} zones={model.zones} zone={zone} onRetry={handleRetry} />
      {zone !== null && <ZoneAddressesHeader list={list} />}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -spacing.lg },
  levels: { marginBottom: spacing.sm },
  footer: { padding: spacing.lg },
});

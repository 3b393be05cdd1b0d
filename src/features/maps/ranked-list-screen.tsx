import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PORTAL_ERROR_TEXT } from '../../components/unavailable-view';
import { DATA_CAVEAT } from '../../domain/data-sources';
import { formatQuantity, joinDetails } from '../../domain/format';
import { getMapPath, getZipPath } from '../../domain/links';
import {
  SORT_ORDERS,
  sortStatistics,
  type AreaStatistic,
  type SortOrder,
} from '../../domain/maps/area-ranking';
import { LAYER_DEFINITIONS } from '../../domain/maps/layer-definitions';
import { createAreaFilter, GEOGRAPHY_NAMES } from '../../domain/maps/map-areas';
import { UNAVAILABLE_TEXT } from '../../domain/report/report-text';
import { useToday } from '../../hooks/use-today';
import { Banner } from '../../ui/banner';
import { Card, CardContent, CardListItem } from '../../ui/card';
import { ListScreen } from '../../ui/list-screen';
import { ScrollScreen } from '../../ui/scroll-screen';
import { SearchField } from '../../ui/search-field';
import { SegmentedControl } from '../../ui/segmented-control';
import { SkeletonList } from '../../ui/skeleton';
import { StateView } from '../../ui/state-view';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import type { ReadyLayer } from '../../use-cases/area-statistics/layer-model';
import { LayerProgress } from './layer-progress';
import { parseMapParameters } from './map-parameters';
import { describeLayerDate, describeLayerProblem, getLayerTitle, type LayerChoice } from './map-texts';
import { RankedRow } from './ranked-row';
import { useLayer } from './use-layer';

const MAX_FILTER_LENGTH = 200;

export function RankedListScreen() {
  const { layer, geography } = parseMapParameters(useLocalSearchParams());
  const choice = { layer, geography };
  const { model, ramp, retry } = useLayer(choice);
  if (model.status === 'ready') return <RankedList {...choice} model={model} ramp={ramp} onRetry={retry} />;
  return (
    <ScrollScreen variant="plain" title={getLayerTitle(choice)}>
      {model.status === 'loading' ? (
        <View style={styles.controls}>
          <Card>
            <CardContent>
              <LayerProgress layer={layer} />
            </CardContent>
          </Card>
          <SkeletonList label="Loading the list" rowCount={8} hasIcons={false} />
        </View>
      ) : (
        <StateView
          kind={model.status}
          title={model.status === 'offline' ? UNAVAILABLE_TEXT.offline : 'Couldn’t load this list'}
          message={
            model.status === 'offline'
              ? 'Connect once to save it on this phone. Violations and Flood always work offline.'
              : PORTAL_ERROR_TEXT
          }
          action={{ label: 'Retry', onPress: retry }}
        />
      )}
    </ScrollScreen>
  );
}

interface RankedListProps extends LayerChoice {
  model: ReadyLayer;
  ramp: readonly string[];
  onRetry(): void;
}

function RankedList({ model, ramp, onRetry, ...choice }: RankedListProps) {
  const { layer, geography } = choice;
  const { ranking } = model;
  const today = useToday();
  const [sortOrder, setSortOrder] = useState<SortOrder>('highest');
  const [filterText, setFilterText] = useState('');
  const matchesFilter = createAreaFilter(filterText);
  const statistics = sortStatistics(ranking.statistics, sortOrder).filter(({ area }) => matchesFilter(area));

  const { label, singular } = GEOGRAPHY_NAMES[geography];
  const { measure, describeMethod } = LAYER_DEFINITIONS[layer];
  const sortLabels: Record<SortOrder, string> = { highest: 'Highest', lowest: 'Lowest', number: label };
  const filterLabel = `Filter by ${geography === 'zip' ? 'ZIP' : 'precinct'} or neighborhood`;
  const problemText = describeLayerProblem(model);

  function openArea({ area }: AreaStatistic) {
    if (geography === 'zip') router.push(getZipPath(area.id));
    else router.dismissTo(getMapPath({ layer, geography, area: area.id }));
  }

  return (
    <ListScreen
      variant="plain"
      title={getLayerTitle(choice)}
      caption={joinDetails(
        formatQuantity(ranking.statistics.length, singular),
        ranking.cityFigure.ratio !== null && `Citywide ${measure.formatRatio(ranking.cityFigure.ratio)}`,
        describeLayerDate(model, today),
      )}
      list={{
        data: statistics,
        renderItem: ({ item, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === statistics.length - 1}>
            <RankedRow
              {...choice}
              statistic={item}
              ranking={ranking}
              ramp={ramp}
              onPress={() => openArea(item)}
            />
          </CardListItem>
        ),
        ListEmptyComponent: (
          <StateView
            kind="empty"
            icon={SearchX}
            title={`No ${singular} matches`}
            message="Try a number, a neighborhood or a borough."
            action={{ label: 'Show all', onPress: () => setFilterText('') }}
          />
        ),
        ListFooterComponent: (
          <Text variant="caption" style={styles.footer}>
            {`${describeMethod(geography)} ${DATA_CAVEAT}`}
          </Text>
        ),
      }}
    >
      <View style={styles.controls}>
        {problemText && (
          <Banner
            message={problemText}
            action={model.refreshFailure ? { label: 'Retry', onPress: onRetry } : undefined}
          />
        )}
        <SearchField
          label={filterLabel}
          placeholder={`${label} or neighborhood`}
          value={filterText}
          onChangeText={setFilterText}
          maxLength={MAX_FILTER_LENGTH}
        />
        <SegmentedControl
          label="Sort by"
          options={SORT_ORDERS.map((value) => ({ value, label: sortLabels[value] }))}
          selectedValue={sortOrder}
          onSelect={setSortOrder}
        />
      </View>
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, marginBottom: spacing.md },
  footer: { padding: spacing.lg },
});

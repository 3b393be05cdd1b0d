import { router, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { InlineMap } from '../../components/inline-map';
import { MissingRecordScreen, UnavailableRecordScreen } from '../../components/record-state-screens';
import { AsOfHeading } from '../../components/report/as-of-heading';
import { FreshnessBanner } from '../../components/report/freshness-banner';
import { formatDate } from '../../domain/calendar';
import { DATA_CAVEAT } from '../../domain/data-sources';
import { getBuildingPath, getMapPath } from '../../domain/links';
import { NONE_RECORDED } from '../../domain/report/metric';
import {
  findOpenClosureDate,
  parseRestaurantId,
  type RestaurantDetails,
} from '../../domain/restaurants/restaurant-inspection';
import { useModel } from '../../hooks/use-model';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { useToday } from '../../hooks/use-today';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { SectionHeading } from '../../ui/headings';
import { LinkRow } from '../../ui/link-row';
import { ScrollScreen } from '../../ui/scroll-screen';
import { StateRow } from '../../ui/state-view';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { getAsOf, type ReadResource } from '../../use-cases/resources/resource';
import { createRestaurantResource } from '../../use-cases/restaurant/restaurant-resource';
import { GradeCard } from './grade-card';
import { InspectionCard } from './inspection-card';

const RECORD_NAME = 'Restaurant';
const MISSING_MESSAGE =
  'It may have closed: the city lists only open restaurants. Search for its name instead.';
const FOOTER_TEXT = `Fewer points are better. A critical finding is one that is more likely to make people ill. ${DATA_CAVEAT}`;

export function RestaurantScreen() {
  const id = parseRestaurantId(useLocalSearchParams().id);
  if (id === null) {
    return (
      <MissingRecordScreen
        recordName={RECORD_NAME}
        message="The link may be incomplete. Search for the name instead."
      />
    );
  }
  return <RestaurantView key={id} id={id} />;
}

function describeAddress({ address, borough, zip }: RestaurantDetails): string {
  return [address, [borough, zip].filter(Boolean).join(' ')].filter(Boolean).join(', ');
}

function LocationCard({ restaurant: { name, coordinates, bbl } }: { restaurant: RestaurantDetails }) {
  const mapPath = getMapPath({ layer: 'restaurants', pin: coordinates, pinLabel: coordinates && name });
  return (
    <Card>
      {coordinates !== null && <InlineMap label={`Map of ${name}`} geometry={null} pin={coordinates} />}
      <LinkRow
        label="See on the map"
        subtitle={
          coordinates === null
            ? 'The city has no position for this restaurant'
            : 'With the area’s share of A grades'
        }
        onPress={() => router.navigate(mapPath)}
      />
      {bbl !== null && (
        <LinkRow label="See the building’s report" onPress={() => router.navigate(getBuildingPath(bbl))} />
      )}
    </Card>
  );
}

function RestaurantView({ id }: { id: string }) {
  const { model, retry, refresh } = useModel(
    useCallback((read: ReadResource) => read(createRestaurantResource(id)), [id]),
  );
  const pullToRefresh = usePullToRefresh(refresh);
  const today = useToday();
  const handleRetry = () => void retry();

  if (model.status !== 'ready') {
    return <UnavailableRecordScreen recordName={RECORD_NAME} status={model.status} onRetry={handleRetry} />;
  }
  const restaurant = model.data;
  if (restaurant === null) return <MissingRecordScreen recordName={RECORD_NAME} message={MISSING_MESSAGE} />;

  const closureDate = findOpenClosureDate(restaurant.inspections);
  return (
    <ScrollScreen
      variant="band"
      title={restaurant.name}
      subtitle={describeAddress(restaurant)}
      caption={restaurant.cuisine}
      refresh={pullToRefresh}
    >
      <View style={styles.fullBleed}>
        <FreshnessBanner freshness={model} onRetry={handleRetry} />
      </View>
      {closureDate !== null && (
        <Banner
          tone="hazard"
          title="Closed by the Health Department"
          message={`On ${formatDate(closureDate)}. The city’s data shows no reopening since.`}
          style={styles.block}
        />
      )}
      {model.unreadableRowCount > 0 && (
        <Banner
          message="Some of the city’s entries couldn’t be read, so findings may be missing."
          style={styles.block}
        />
      )}
      <GradeCard restaurant={restaurant} />

      <AsOfHeading title="Inspections" asOf={getAsOf(model, 'restaurantInspections')} today={today} />
      <View style={styles.inspections}>
        {restaurant.inspections.map((inspection, index) => (
          <InspectionCard key={inspection.date} inspection={inspection} isInitiallyExpanded={index === 0} />
        ))}
        {restaurant.inspections.length === 0 && (
          <Card>
            <StateRow kind="empty" title={NONE_RECORDED} />
          </Card>
        )}
      </View>

      <SectionHeading title="Location" />
      <LocationCard restaurant={restaurant} />
      <Text variant="caption" style={styles.block}>
        {FOOTER_TEXT}
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -spacing.lg },
  block: { marginTop: spacing.lg },
  inspections: { gap: spacing.sm },
});

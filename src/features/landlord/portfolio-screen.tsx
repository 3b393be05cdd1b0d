import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { PortfolioExportButton } from '../../components/export/portfolio-export-button';
import { GO_TO_SEARCH_ACTION } from '../../components/go-to-search-action';
import { FreshnessBanner } from '../../components/report/freshness-banner';
import { UnavailableView } from '../../components/unavailable-view';
import { DATA_CAVEAT } from '../../domain/data-sources';
import { getBuildingPath } from '../../domain/links';
import { describeLandlordLinks, formatLandlordName, type Landlord } from '../../domain/owner/landlord';
import type { LinkedLot, Portfolio } from '../../domain/owner/portfolio';
import { describeAsOf, describeUnreadableRows } from '../../domain/report/report-text';
import { useModel } from '../../hooks/use-model';
import { useOpenResult } from '../../hooks/use-open-result';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { useToday } from '../../hooks/use-today';
import { Banner } from '../../ui/banner';
import { CardListItem } from '../../ui/card';
import { GroupLabel } from '../../ui/headings';
import { ListScreen } from '../../ui/list-screen';
import { SkeletonList } from '../../ui/skeleton';
import { StateView } from '../../ui/state-view';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { createPortfolioResource } from '../../use-cases/landlord/portfolio-resource';
import { getAsOf, type ReadResource, type ResourceState } from '../../use-cases/resources/resource';
import { LandlordTotals } from './landlord-totals';
import { LinkedLotRow } from './linked-lot-row';
import { PortfolioRate } from './portfolio-rate';

const FOOTER_TEXT = `Buildings are linked by the names on their registrations, which doesn’t prove common ownership. Each row covers a whole tax lot. Class C means immediately hazardous. ${DATA_CAVEAT}`;

function PortfolioStatus({ state, onRetry }: { state: ResourceState<Portfolio>; onRetry: () => void }) {
  const today = useToday();
  if (state.status === 'loading') {
    return (
      <View style={styles.block}>
        <SkeletonList label="Loading buildings" rowCount={6} hasIcons={false} />
      </View>
    );
  }
  if (state.status !== 'ready') {
    return (
      <UnavailableView
        failure={state.status}
        offlineMessage="This landlord’s buildings load when you reconnect."
        onRetry={onRetry}
      />
    );
  }

  const { data, unreadableRowCount } = state;
  return (
    <>
      <View style={styles.fullBleed}>
        <FreshnessBanner freshness={state} onRetry={onRetry} />
      </View>
      {unreadableRowCount > 0 && (
        <Banner message={describeUnreadableRows(unreadableRowCount)} style={styles.block} />
      )}
      {data.lots.length === 0 ? (
        <StateView
          kind="empty"
          icon={KeyRound}
          title="No buildings found"
          message="No current registration has this name. The buildings may have been sold."
          action={GO_TO_SEARCH_ACTION}
        />
      ) : (
        <>
          <PortfolioRate totals={data.totals} />
          <GroupLabel
            title="Most open violations first"
            trailingText={describeAsOf(getAsOf(state, 'violations'), today)}
          />
        </>
      )}
    </>
  );
}

export function PortfolioScreen({ landlord }: { landlord: Landlord }) {
  const { model, retry, refresh } = useModel(
    useCallback((read: ReadResource) => read(createPortfolioResource(landlord)), [landlord]),
  );
  const pullToRefresh = usePullToRefresh(refresh);
  const openPlace = useOpenResult({ isSearch: false });
  const portfolio = model.status === 'ready' ? model.data : null;
  const lots = portfolio?.lots ?? [];

  function openLot({ bbl, bin, label, isListed }: LinkedLot) {
    if (isListed) router.navigate(getBuildingPath(bbl, bin));
    // The report of a lot that PLUTO lacks opens only under a stored address.
    else openPlace({ kind: 'building', bbl, bin, label, zip: null, coordinates: null });
  }

  return (
    <ListScreen
      variant="band"
      title={formatLandlordName(landlord)}
      caption={describeLandlordLinks(portfolio?.landlord ?? landlord)}
      // Without buildings, a total of zero would read as a clean record.
      headerContent={portfolio?.lots.length !== 0 && <LandlordTotals totals={portfolio?.totals ?? null} />}
      actions={
        model.status === 'ready' &&
        lots.length > 0 && (
          <PortfolioExportButton portfolio={model.data} asOf={getAsOf(model, 'violations')} />
        )
      }
      refresh={pullToRefresh}
      list={{
        data: lots,
        keyExtractor: (lot) => lot.bbl,
        renderItem: ({ item, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === lots.length - 1}>
            <LinkedLotRow lot={item} onPress={() => openLot(item)} />
          </CardListItem>
        ),
        ListFooterComponent:
          lots.length > 0 ? (
            <Text variant="caption" style={styles.footer}>
              {FOOTER_TEXT}
            </Text>
          ) : null,
      }}
    >
      <PortfolioStatus state={model} onRetry={() => void retry()} />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  block: { marginTop: spacing.lg },
  fullBleed: { marginHorizontal: -spacing.lg },
  footer: { padding: spacing.lg },
});

import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet } from 'react-native';

import { UnavailableRow } from '../../components/report/unavailable-row';
import { formatQuantity } from '../../domain/format';
import { getBuildingPath } from '../../domain/links';
import { Card } from '../../ui/card';
import { SectionHeading } from '../../ui/headings';
import { LinkRow } from '../../ui/link-row';
import { ListRow } from '../../ui/list-row';
import { SearchField } from '../../ui/search-field';
import { SkeletonList } from '../../ui/skeleton';
import { StateRow } from '../../ui/state-view';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import type { ZoneAddress, ZoneAddresses } from './use-zone-addresses';

const MAX_FILTER_LENGTH = 200;

function AddressControls({ list }: { list: ZoneAddresses }) {
  const { status, totalCount, addresses, filterText, setFilterText } = list;
  if (status === 'loading') return <SkeletonList label="Loading addresses" rowCount={4} hasIcons={false} />;
  if (status === 'ready' && totalCount > 0) {
    return (
      <>
        <SearchField
          label="Filter addresses"
          placeholder="Street or number"
          maxLength={MAX_FILTER_LENGTH}
          value={filterText}
          onChangeText={setFilterText}
          style={styles.filter}
        />
        {addresses.length === 0 && (
          <Card>
            <StateRow
              kind="empty"
              icon={SearchX}
              title="No address matches"
              message="A corner building may be listed under its other street. Its own report names its zoned schools."
            />
          </Card>
        )}
      </>
    );
  }
  return (
    <Card>
      {status === 'notRequested' && (
        <LinkRow
          label="Show the addresses"
          subtitle="A high school’s zone is a download of several MB"
          onPress={list.requestAddresses}
        />
      )}
      {status === 'ready' && <StateRow kind="empty" title="The city lists no homes in this zone" />}
      {(status === 'error' || status === 'offline') && (
        <UnavailableRow failure={status} onRetry={list.retry} />
      )}
    </Card>
  );
}

/** Everything above the first address. */
export function ZoneAddressesHeader({ list }: { list: ZoneAddresses }) {
  const countText = list.totalCount > 0 ? formatQuantity(list.totalCount, 'address', 'addresses') : null;
  return (
    <>
      <SectionHeading title="Homes in the zone" trailingText={countText} />
      <AddressControls list={list} />
    </>
  );
}

export function ZoneAddressRow({ address: { lot, streetName } }: { address: ZoneAddress }) {
  return (
    <ListRow
      title={`${lot.houseNumber} ${streetName}`.trim()}
      trailing={
        lot.unitCount !== null && <Text variant="caption">{formatQuantity(lot.unitCount, 'home')}</Text>
      }
      onPress={() => router.navigate(getBuildingPath(lot.bbl))}
    />
  );
}

const styles = StyleSheet.create({ filter: { marginBottom: spacing.sm } });

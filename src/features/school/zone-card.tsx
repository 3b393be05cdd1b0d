import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import { InlineMap } from '../../components/inline-map';
import { UnavailableRow } from '../../components/report/unavailable-row';
import { getMapPath } from '../../domain/links';
import { SCHOOL_ZONE_EDITION, type School } from '../../domain/schools/school';
import type { SchoolZone } from '../../domain/schools/school-zone';
import { Card, CardContent } from '../../ui/card';
import { LinkRow } from '../../ui/link-row';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { StateRow } from '../../ui/state-view';
import { Text } from '../../ui/text';
import type { ResourceState } from '../../use-cases/resources/resource';
import type { SchoolZones } from '../../use-cases/school/zone-resources';

interface ZoneCardProps {
  school: School;
  zones: ResourceState<SchoolZones>;
  /** The zone to draw. Null unless `zones` is ready and has one. */
  zone: SchoolZone | null;
  onRetry: () => void;
}

function MissingZoneRow({ zones, onRetry }: Pick<ZoneCardProps, 'zones' | 'onRetry'>) {
  if (zones.status === 'loading') {
    return (
      <SkeletonGroup label="Loading the zone">
        <Skeleton height={230} radius={0} />
      </SkeletonGroup>
    );
  }
  if (zones.status !== 'ready') return <UnavailableRow failure={zones.status} onRetry={onRetry} />;
  return zones.data.isEditionWithdrawn ? (
    <StateRow
      kind="empty"
      icon={MapPinOff}
      title="Zone unknown"
      message={`The city no longer publishes its ${SCHOOL_ZONE_EDITION} zone map. Ask the Department of Education.`}
    />
  ) : (
    <StateRow
      kind="empty"
      icon={MapPinOff}
      title="This school has no zone"
      message={`No address is zoned for it on the ${SCHOOL_ZONE_EDITION} map. Students apply or enter a lottery.`}
    />
  );
}

export function ZoneCard({ school: { name, coordinates }, zones, zone, onRetry }: ZoneCardProps) {
  const mapPath = getMapPath({ layer: 'schools', pin: coordinates, pinLabel: coordinates && name });
  const isUnzoned = zones.status === 'ready' && zone === null;
  return (
    <Card>
      {zone !== null && (
        <InlineMap label={`Map of the zone of ${name}`} geometry={zone.geometry} pin={coordinates} />
      )}
      {isUnzoned && coordinates !== null && (
        <InlineMap label={`Map of ${name}`} geometry={null} pin={coordinates} />
      )}
      {zone === null ? (
        <MissingZoneRow zones={zones} onRetry={onRetry} />
      ) : (
        <CardContent>
          {zone.remarks.map((remark) => (
            <Text key={remark}>{remark}</Text>
          ))}
          <Text variant="caption">
            From the {SCHOOL_ZONE_EDITION} zone map. Zones change, so confirm with the Department of
            Education.
          </Text>
        </CardContent>
      )}
      <LinkRow
        label="See on the map"
        subtitle={
          coordinates === null ? 'The city has no position for this school' : 'With the area’s school results'
        }
        onPress={() => router.navigate(mapPath)}
      />
    </Card>
  );
}

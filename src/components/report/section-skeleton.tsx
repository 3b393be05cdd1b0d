import { StyleSheet, View } from 'react-native';

import type { SectionName } from '../../domain/report/report-model';
import { Card } from '../../ui/card';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { spacing } from '../../ui/theme';

const METRIC_ROW_HEIGHT = 116;

/** How many metric rows fill the height that each section typically has once it has loaded. */
const SKELETON_ROW_COUNTS: Record<SectionName, number> = {
  housing: 8,
  owner: 4,
  court: 3,
  serviceRequests: 2,
  crime: 5,
  flood: 2,
  schools: 9,
  nearby: 7,
};

export function SectionSkeleton({ name, title }: { name: SectionName; title: string }) {
  return (
    <Card>
      <SkeletonGroup label={`Loading ${title}`}>
        {Array.from({ length: SKELETON_ROW_COUNTS[name] }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.summary}>
              <Skeleton width={index % 2 === 0 ? '46%' : '58%'} height={14} />
              <Skeleton width={36} height={20} radius={6} />
            </View>
            <Skeleton width="26%" height={10} />
            <Skeleton height={6} />
            <Skeleton width="82%" height={10} />
          </View>
        ))}
      </SkeletonGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { height: METRIC_ROW_HEIGHT, justifyContent: 'space-between', padding: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

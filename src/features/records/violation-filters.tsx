import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { UnavailableRow } from '../../components/report/unavailable-row';
import type { Bbl } from '../../domain/bbl';
import { formatQuantity } from '../../domain/format';
import { VIOLATION_TOPIC_KEYS, VIOLATION_TOPICS } from '../../domain/housing/violation-topics';
import {
  VIOLATION_CLASS_NAMES,
  VIOLATION_CLASSES,
  type ViolationFilter,
} from '../../domain/housing/violations';
import { useModel } from '../../hooks/use-model';
import type { Option } from '../../ui/option';
import { SegmentedControl } from '../../ui/segmented-control';
import { SkeletonList } from '../../ui/skeleton';
import { spacing } from '../../ui/theme';
import { createApartmentCountsResource } from '../../use-cases/records/violation-list';
import type { ReadResource } from '../../use-cases/resources/resource';
import { FilterChip } from './filter-chip';

const STATUS_OPTIONS: Option<ViolationFilter['status']>[] = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
  { value: 'all', label: 'All' },
];

const CLASS_OPTIONS = [
  { value: null, label: 'Classes A, B and C' },
  ...VIOLATION_CLASSES.map((value) => ({
    value,
    label: `Class ${value}`,
    detail: VIOLATION_CLASS_NAMES[value],
  })),
];

const TOPIC_OPTIONS = [
  { value: null, label: 'All topics' },
  ...VIOLATION_TOPIC_KEYS.map((value) => ({ value, label: VIOLATION_TOPICS[value].label })),
];

interface ViolationFiltersProps {
  bbl: Bbl;
  filter: ViolationFilter;
  onChange: (filter: ViolationFilter) => void;
}

export function ViolationFilters({ bbl, filter, onChange }: ViolationFiltersProps) {
  return (
    <View style={styles.filters}>
      <SegmentedControl
        label="Status"
        options={STATUS_OPTIONS}
        selectedValue={filter.status}
        onSelect={(status) => onChange({ ...filter, status })}
      />
      <View style={styles.chips}>
        <FilterChip
          title="Class"
          selectedLabel={filter.violationClass && `Class ${filter.violationClass}`}
          options={CLASS_OPTIONS}
          selectedValue={filter.violationClass}
          onSelect={(violationClass) => onChange({ ...filter, violationClass })}
        />
        <FilterChip
          title="Topic"
          selectedLabel={filter.topic && VIOLATION_TOPICS[filter.topic].label}
          options={TOPIC_OPTIONS}
          selectedValue={filter.topic}
          onSelect={(topic) => onChange({ ...filter, topic })}
        />
        <ApartmentFilter bbl={bbl} filter={filter} onChange={onChange} />
      </View>
    </View>
  );
}

function ApartmentFilter({ bbl, filter, onChange }: ViolationFiltersProps) {
  const { model: counts, retry } = useModel(
    useCallback((read: ReadResource) => read(createApartmentCountsResource(bbl, filter)), [bbl, filter]),
  );
  const apartmentOptions = (counts.status === 'ready' ? counts.data : []).flatMap(({ apartment, count }) =>
    apartment === null
      ? []
      : [{ value: apartment, label: `Apt ${apartment}`, detail: formatQuantity(count, 'violation') }],
  );
  return (
    <FilterChip
      title="Apartment"
      selectedLabel={filter.apartment && `Apt ${filter.apartment}`}
      options={[{ value: null, label: 'Whole building' }, ...apartmentOptions]}
      selectedValue={filter.apartment}
      onSelect={(apartment) => onChange({ ...filter, apartment })}
    >
      {counts.status === 'loading' && <SkeletonList label="Loading apartments" hasIcons={false} />}
      {(counts.status === 'error' || counts.status === 'offline') && (
        <UnavailableRow failure={counts.status} label="Apartments" onRetry={() => void retry()} />
      )}
    </FilterChip>
  );
}

const styles = StyleSheet.create({
  filters: { marginTop: spacing.lg, marginBottom: -spacing.sm, gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

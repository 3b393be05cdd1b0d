import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';

import { ReportSection, type ReportSectionProps } from '../../components/report/report-section';

interface RetryableSectionProps extends Omit<ReportSectionProps, 'onRetry'> {
  /** The resources that the section reads. */
  resourceKeys: string[] | undefined;
  retry: (resourceKeys?: readonly string[]) => Promise<void>;
}

/** Compares by value, because `toneByMetricKey` is a new object on each render. */
function arePropsEqual(previousProps: RetryableSectionProps, nextProps: RetryableSectionProps): boolean {
  return replaceEqualDeep(previousProps, nextProps) === previousProps;
}

/** Retries only its own resources, and renders again only when its own rows or tones change. */
export const RetryableSection = memo(function RetryableSection(props: RetryableSectionProps) {
  const { resourceKeys, retry, ...sectionProps } = props;
  return <ReportSection {...sectionProps} onRetry={() => void retry(resourceKeys)} />;
}, arePropsEqual);

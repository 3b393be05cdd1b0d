import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { isExternalLink } from '../../components/report/report-commands';
import { formatDate } from '../../domain/calendar';
import { DATA_CAVEAT, DATA_SOURCES } from '../../domain/data-sources';
import type { Report, ReportLink } from '../../domain/report/report-model';
import { Card, CardContent } from '../../ui/card';
import { SectionHeading } from '../../ui/headings';
import { LinkRow } from '../../ui/link-row';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';

interface ReportFooterProps extends Pick<Report, 'relatedLinks' | 'officialLinks' | 'sources'> {
  onOpenLink: (href: string) => void;
}

export const ReportFooter = memo(function ReportFooter(props: ReportFooterProps) {
  const { relatedLinks, officialLinks, sources, onOpenLink } = props;
  const isLargeText = useIsLargeText();
  return (
    <View testID="report-footer">
      <LinkSection title="Official records" links={officialLinks} onOpenLink={onOpenLink} />
      <LinkSection title="Keep looking" links={relatedLinks} onOpenLink={onOpenLink} />
      <SectionHeading title="About this data" />
      <Card>
        <CardContent>
          <Text>{DATA_CAVEAT}</Text>
        </CardContent>
        {sources.length > 0 && (
          <CardContent>
            {sources.map(({ source, asOf }) => (
              <View
                key={source}
                accessible
                aria-label={`${DATA_SOURCES[source].name}, as of ${formatDate(asOf)}`}
                style={!isLargeText && styles.inlineSource}
              >
                <Text variant="caption" color="text" style={!isLargeText && styles.inlineName}>
                  {DATA_SOURCES[source].name}
                </Text>
                <Text variant="caption">{formatDate(asOf)}</Text>
              </View>
            ))}
          </CardContent>
        )}
      </Card>
    </View>
  );
});

interface LinkSectionProps {
  title: string;
  links: ReportLink[];
  onOpenLink: (href: string) => void;
}

function LinkSection({ title, links, onOpenLink }: LinkSectionProps) {
  if (links.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <Card>
        {links.map(({ label, href }) => (
          <LinkRow
            key={href}
            label={label}
            isExternal={isExternalLink(href)}
            onPress={() => onOpenLink(href)}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  inlineSource: { flexDirection: 'row', gap: spacing.md },
  inlineName: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';

import { UnavailableRow } from '../../components/report/unavailable-row';
import { DATA_CAVEAT } from '../../domain/data-sources';
import type { ReportLink } from '../../domain/report/report-model';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import type { LoadedRecordList } from '../../use-cases/records/record-list';
import { OfficialLinkCard } from './official-link-card';

interface RecordListFooterProps {
  list: LoadedRecordList;
  footnote: string;
  officialLink: ReportLink | null;
  onLoadMore: () => void;
  onRetry: () => void;
}

export function RecordListFooter({
  list: { nextPage },
  footnote,
  officialLink,
  onLoadMore,
  onRetry,
}: RecordListFooterProps) {
  return (
    <View style={styles.footer}>
      {(nextPage === 'available' || nextPage === 'loading') && (
        <Button variant="secondary" label="Show more" isBusy={nextPage === 'loading'} onPress={onLoadMore} />
      )}
      {(nextPage === 'error' || nextPage === 'offline') && (
        <Card>
          <UnavailableRow failure={nextPage} label="The rest of this list" onRetry={onRetry} />
        </Card>
      )}
      {officialLink && <OfficialLinkCard link={officialLink} />}
      <Text variant="caption">{`${footnote} ${DATA_CAVEAT}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ footer: { padding: spacing.lg, gap: spacing.lg } });

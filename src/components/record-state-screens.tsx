import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';

import type { UnavailableStatus } from '../domain/report/report-model';
import { ScrollScreen } from '../ui/scroll-screen';
import { SkeletonList } from '../ui/skeleton';
import { StateView } from '../ui/state-view';
import { NO_BREAK_SPACE } from '../ui/text';
import { spacing } from '../ui/theme';
import { GO_TO_SEARCH_ACTION } from './go-to-search-action';
import { UnavailableView } from './unavailable-view';

interface UnavailableRecordScreenProps {
  /** The kind of record, as the screen's title: "Restaurant". */
  recordName: string;
  status: UnavailableStatus;
  onRetry: () => void;
}

/** Replaces the screen of one record while it loads, and when it cannot load. */
export function UnavailableRecordScreen({ recordName, status, onRetry }: UnavailableRecordScreenProps) {
  const noun = recordName.toLowerCase();
  if (status === 'loading') {
    return (
      <ScrollScreen
        variant="band"
        title={recordName}
        isTitleLoading
        subtitle={NO_BREAK_SPACE}
        caption={NO_BREAK_SPACE}
      >
        <View style={styles.skeleton}>
          <SkeletonList label={`Loading the ${noun}`} rowCount={5} hasIcons={false} />
        </View>
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen variant="band" title={recordName}>
      <UnavailableView
        failure={status}
        offlineMessage={`This ${noun} loads when you reconnect.`}
        onRetry={onRetry}
      />
    </ScrollScreen>
  );
}

export function MissingRecordScreen({ recordName, message }: { recordName: string; message: string }) {
  return (
    <ScrollScreen variant="band" title={recordName}>
      <StateView
        kind="empty"
        icon={SearchX}
        title={`The city lists no such ${recordName.toLowerCase()}`}
        message={message}
        action={GO_TO_SEARCH_ACTION}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ skeleton: { marginTop: spacing.lg } });

import { useMutation } from '@tanstack/react-query';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';

import { useResourceStore } from '../../hooks/resource-store-context';
import { useClearRecentSearches } from '../../hooks/use-recent-searches';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { clearCache } from '../../use-cases/settings/cache';

/** `onResult` receives the message that reports a finished command. */
export function StorageCard({ onResult }: { onResult: (message: string) => void }) {
  const store = useResourceStore();
  const recentsClearing = useClearRecentSearches();
  const cacheClearing = useMutation({ mutationFn: () => clearCache(store) });
  const [isConfirming, setIsConfirming] = useState(false);

  function clearRecents() {
    recentsClearing.mutate(undefined, {
      onSuccess: () => onResult('Recent searches cleared'),
      onError: () => onResult('Couldn’t clear recent searches. Try again.'),
    });
  }

  function confirmClearCache() {
    cacheClearing.mutate(undefined, {
      onSuccess: () => onResult('Cache cleared'),
      onError: () => onResult('Couldn’t clear the cache. Try again.'),
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <>
      <Card>
        <ListRow
          icon={Clock}
          title="Clear recents"
          subtitle="Forgets your recent searches"
          hasChevron={false}
          onPress={clearRecents}
        />
        <ListRow
          icon={HardDrive}
          title="Clear cache"
          subtitle="Removes downloaded reports and maps"
          hasChevron={false}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      <Sheet isVisible={isConfirming} title="Clear the cache?" onClose={() => setIsConfirming(false)}>
        <Text>
          Reports and maps won’t open offline until you load them again. Starred places, their new items and
          recent searches stay.
        </Text>
        <Button label="Clear" isBusy={cacheClearing.isPending} onPress={confirmClearCache} />
        <Button variant="text" label="Cancel" onPress={() => setIsConfirming(false)} />
      </Sheet>
    </>
  );
}

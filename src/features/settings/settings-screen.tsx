import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Database from 'lucide-react-native/icons/database';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { NotificationsBlockedBanner } from '../../components/notifications-blocked-banner';
import { UnavailableRow } from '../../components/report/unavailable-row';
import { PERMISSION_REQUIRED_TEXT, SAVE_FAILURE_TEXT } from '../../components/settings-messages';
import { DATA_CAVEAT } from '../../domain/data-sources';
import { ABOUT_PATH, DATA_SOURCES_PATH } from '../../domain/links';
import { CHECK_INTERVALS_HOURS } from '../../domain/settings';
import { useFollowMutation } from '../../hooks/use-saved-places';
import { useNotificationStatus, useSettings, useUpdateSettings } from '../../hooks/use-settings';
import { Card, CardContent } from '../../ui/card';
import { GroupLabel } from '../../ui/headings';
import { ListRow } from '../../ui/list-row';
import { ScrollScreen } from '../../ui/scroll-screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { Snackbar } from '../../ui/snackbar';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { enableNotifications } from '../../use-cases/settings/settings';
import { StorageCard } from './storage-card';

const INTERVAL_OPTIONS = CHECK_INTERVALS_HOURS.map((hours) => ({ value: hours, label: `${hours} h` }));

export function SettingsScreen() {
  const settings = useSettings();
  const notificationStatus = useNotificationStatus();
  const updateSettings = useUpdateSettings();
  const permissionRequest = useFollowMutation(enableNotifications);
  const [message, setMessage] = useState<string | null>(null);
  const reportFailure = { onError: () => setMessage(SAVE_FAILURE_TEXT) };

  function setNotifications(isEnabled: boolean) {
    if (!isEnabled) return updateSettings.mutate({ areNotificationsEnabled: false }, reportFailure);
    permissionRequest.mutate(undefined, {
      ...reportFailure,
      onSuccess: (isGranted) => setMessage(isGranted ? null : PERMISSION_REQUIRED_TEXT),
    });
  }

  return (
    <>
      <ScrollScreen variant="plain" title="Settings" hasBackButton={false}>
        {notificationStatus === 'blocked' && <NotificationsBlockedBanner />}
        <GroupLabel title="Starred places" />
        <Card>
          <SwitchRow
            icon={Bell}
            title="Notifications"
            subtitle="New violations and service requests"
            value={notificationStatus === 'on'}
            onValueChange={setNotifications}
          />
          {settings.data && (
            <CardContent style={styles.interval}>
              <Text variant="bodyStrong">Check at most every</Text>
              <SegmentedControl
                label="Check at most every"
                options={INTERVAL_OPTIONS}
                selectedValue={settings.data.checkIntervalHours}
                onSelect={(checkIntervalHours) =>
                  updateSettings.mutate({ checkIntervalHours }, reportFailure)
                }
              />
              <Text variant="caption">
                Your phone may run background checks later. Pull down in Saved to check now.
              </Text>
            </CardContent>
          )}
          {settings.isLoadingError && (
            <UnavailableRow failure="error" onRetry={() => void settings.refetch()} />
          )}
        </Card>

        <GroupLabel title="On this phone" />
        <StorageCard onResult={setMessage} />

        <GroupLabel title="About" />
        <Card>
          <ListRow
            icon={Database}
            title="Data sources"
            subtitle="Publishers and dates"
            onPress={() => router.navigate(DATA_SOURCES_PATH)}
          />
          <ListRow
            icon={Info}
            title="About and privacy"
            subtitle="No account, no ads, no tracking"
            onPress={() => router.navigate(ABOUT_PATH)}
          />
        </Card>
        <Text variant="caption" style={styles.caveat}>
          {DATA_CAVEAT}
        </Text>
      </ScrollScreen>
      {message && <Snackbar message={message} onDismiss={() => setMessage(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  interval: { gap: spacing.sm },
  caveat: { marginTop: spacing.lg },
});

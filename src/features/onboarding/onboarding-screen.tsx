import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFollowMutation } from '../../hooks/use-saved-places';
import { Band, BandStatusBar } from '../../ui/band';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { createThemedStyles } from '../../ui/use-theme';
import { enableNotifications } from '../../use-cases/settings/settings';

/** On a narrower screen, a line of the headline does not fit at its full size. */
const MIN_LARGE_HEADLINE_WIDTH = 375;

const POINTS = [
  {
    icon: Lock,
    title: 'Private by design',
    text: 'No account, no ads, no tracking. History and starred places stay on this phone.',
  },
  {
    icon: Clock,
    title: 'City data can be late',
    text: 'Records can be late or incomplete. This app is not affiliated with the city.',
  },
  {
    icon: Bell,
    title: 'Follow what matters',
    text: 'Star an address to hear about new violations and service requests.',
  },
];

export function OnboardingScreen({ onComplete }: { onComplete: () => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useWindowDimensions().width >= MIN_LARGE_HEADLINE_WIDTH;
  const permissionRequest = useFollowMutation(enableNotifications);
  const isLargeText = useIsLargeText();

  const actions = (
    <View style={[styles.actions, { paddingBottom: insets.bottom + spacing.sm }]}>
      <Button label="Get started" onPress={onComplete} />
      <Button
        variant="text"
        label="Turn on notifications"
        isBusy={permissionRequest.isPending}
        onPress={() => permissionRequest.mutate(undefined, { onSettled: onComplete })}
      />
    </View>
  );

  return (
    <View style={styles.screen}>
      <BandStatusBar />
      <View style={[styles.statusBarBackdrop, { height: insets.top }]} />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.bandSpace} />
        <Band style={styles.band}>
          <Text
            role="heading"
            variant={isWide ? 'display' : 'title'}
            color="onBand"
            style={isWide && styles.largeHeadline}
          >
            {'Know the building\nbefore you sign.'}
          </Text>
          <Text color="onBand">One report for any New York City address, from the city’s own records.</Text>
        </Band>
        <View style={[styles.points, !isWide && styles.compactPoints]}>
          {POINTS.map(({ icon, title, text }) => (
            <View key={title} accessible style={styles.point}>
              <Icon icon={icon} size={24} />
              <View style={styles.pointTexts}>
                <Text variant="bodyStrong">{title}</Text>
                <Text variant={isWide ? 'body' : 'caption'} color="secondary">
                  {text}
                </Text>
              </View>
            </View>
          ))}
        </View>
        {/* Fixed buttons would cover a third of the screen at large text sizes. */}
        {isLargeText && actions}
      </ScrollView>
      {!isLargeText && actions}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  statusBarBackdrop: { backgroundColor: colors.band },
  content: { flexGrow: 1 },
  bandSpace: { flexGrow: 3, minHeight: spacing.lg, backgroundColor: colors.band },
  band: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl, gap: spacing.md },
  largeHeadline: { fontSize: 37, lineHeight: 42 },
  points: { flexGrow: 2, padding: spacing.xl, paddingBottom: spacing.lg, gap: spacing.lg },
  compactPoints: { paddingTop: spacing.lg, paddingBottom: spacing.sm, gap: spacing.md },
  point: { flexDirection: 'row', gap: spacing.lg },
  pointTexts: { flex: 1 },
  actions: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm, gap: spacing.xs },
}));

import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../domain/format';
import { describePlace } from '../../domain/place';
import type { BuildingLookupState } from '../../hooks/use-building-lookup';
import { useOpenResult } from '../../hooks/use-open-result';
import { SkeletonList } from '../../ui/skeleton';
import { spacing } from '../../ui/theme';
import { findSoleExactMatch } from '../../use-cases/search/search-addresses';
import { AddressCandidates, OUTSIDE_NYC_TEXT } from '../address-candidates';
import { LookupFrame, type LookupSource } from './lookup-frame';

const CANDIDATE_TEXTS = {
  exact: { title: 'Which one?', subtitle: 'More than one building has this address.', label: 'Matches' },
  nearMiss: { title: 'No exact match', subtitle: 'These addresses come close.', label: 'Did you mean' },
  pin: {
    title: 'Which building?',
    subtitle: 'A map pin can land next door.',
    label: 'Nearest to the pin first',
  },
};

interface LookupResultProps {
  state: BuildingLookupState;
  source: LookupSource;
  isPin?: boolean;
  onRetry: () => void;
}

/** Asks the user to confirm the matched building or to choose a candidate. The report then replaces this screen. */
export function LookupResult({ state, source, isPin = false, onRetry }: LookupResultProps) {
  const openPlace = useOpenResult({ shouldReplace: true });
  switch (state.status) {
    case 'loading':
      return <LookupLoading source={source} />;
    case 'offline':
      return (
        <LookupFrame
          title="You’re offline"
          subtitle="The search starts when you reconnect."
          source={source}
        />
      );
    case 'error':
      return (
        <LookupFrame
          title="Couldn’t look it up"
          subtitle="The city’s address service didn’t answer."
          action={{ label: 'Retry', onPress: onRetry }}
          source={source}
        />
      );
    case 'outsideNyc':
      return <OutsideCityResult source={source} />;
    case 'none':
      return (
        <LookupFrame
          title="No building found"
          subtitle={
            isPin ? 'The city lists no address near this pin.' : 'The city lists nothing like this address.'
          }
          source={source}
        />
      );
    case 'exact':
    case 'nearMiss': {
      const place = findSoleExactMatch(state);
      if (place) {
        const action = { label: 'Open the report', onPress: () => openPlace(place) };
        return (
          <LookupFrame
            title={place.label}
            subtitle={describePlace(place)}
            caption="Is this the building you mean?"
            action={action}
            source={source}
          />
        );
      }
      const { label, ...titles } = CANDIDATE_TEXTS[isPin ? 'pin' : state.status];
      return (
        <LookupFrame {...titles} source={source}>
          <AddressCandidates title={label} places={state.places} onSelect={openPlace} />
        </LookupFrame>
      );
    }
  }
}

export function LookupLoading({ source }: { source: LookupSource | null }) {
  return (
    <LookupFrame title="Finding it…" subtitle="This takes a moment." source={source}>
      <View style={styles.skeleton}>
        <SkeletonList label="Finding the address" rowCount={1} />
      </View>
    </LookupFrame>
  );
}

export function OutsideCityResult({ source }: { source: LookupSource }) {
  return <LookupFrame title="Outside the city" subtitle={OUTSIDE_NYC_TEXT} source={source} />;
}

export function TooLongResult({ source, maxLength }: { source: LookupSource; maxLength: number }) {
  return (
    <LookupFrame
      title="Too long to read"
      subtitle={`The limit is ${formatCount(maxLength)} characters. Send just the address or the link.`}
      source={source}
    />
  );
}

export function RepeatedParameterResult() {
  return (
    <LookupFrame
      title="This link is unclear"
      subtitle="It names more than one thing to look up. Send one address at a time."
      source={null}
    />
  );
}

const styles = StyleSheet.create({ skeleton: { marginTop: spacing.lg } });

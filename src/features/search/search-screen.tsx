import Link from 'lucide-react-native/icons/link';
import Scissors from 'lucide-react-native/icons/scissors';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { OutsideNycView } from '../../components/address-candidates';
import { formatCount } from '../../domain/format';
import { MAX_SHARED_TEXT_LENGTH } from '../../domain/share/parse-shared-content';
import { useIsOnline } from '../../hooks/use-is-online';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { GroupLabel } from '../../ui/headings';
import { ListRow } from '../../ui/list-row';
import { StateView } from '../../ui/state-view';
import { spacing } from '../../ui/theme';
import { createThemedStyles } from '../../ui/use-theme';
import { SearchHeader } from './search-header';
import { SearchHome } from './search-home';
import { SearchResults } from './search-results';
import { useSearchBox } from './use-search-box';

export function SearchScreen() {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { text, plan, inputRef, ...searchBox } = useSearchBox();

  function renderContent() {
    switch (plan.kind) {
      case 'blank':
        return <SearchHome onStartSearch={() => inputRef.current?.focus()} />;
      case 'outsideNyc':
        return <OutsideNycView />;
      case 'tooLong':
        return (
          <StateView
            kind="empty"
            icon={Scissors}
            title="That’s too long to search"
            message={`The limit is ${formatCount(plan.maxLength)} characters, and this has ${formatCount(text.length)}. Keep just the address, name or link.`}
            action={
              text.length <= MAX_SHARED_TEXT_LENGTH
                ? { label: 'Find the address in it', onPress: searchBox.openLink }
                : undefined
            }
          />
        );
      case 'link':
        return (
          <>
            <GroupLabel title="Link" />
            <Card>
              <ListRow
                icon={Link}
                title="Find the address in this link"
                subtitle={plan.host}
                onPress={searchBox.openLink}
              />
            </Card>
          </>
        );
      case 'sources':
        return (
          <SearchResults
            plan={plan}
            isOnline={isOnline}
            areNamesIncluded={searchBox.areNamesIncluded}
            onSearchNames={searchBox.includeNames}
            {...searchBox.searchGroups}
          />
        );
    }
  }

  return (
    <View style={styles.screen}>
      <SearchHeader
        text={text}
        isSearching={searchBox.isSearching}
        inputRef={inputRef}
        onChangeText={searchBox.changeText}
        onFocus={searchBox.startSearching}
        onSubmit={() => void searchBox.submitSearch()}
        onCancel={searchBox.cancelSearch}
      />
      {!isOnline && (
        <Banner
          isFullBleed
          icon={WifiOff}
          message="You’re offline. Places you’ve opened before still work."
        />
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <ScrollView
          // Each text starts at the top, with its own order of groups.
          key={text.trim()}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {renderContent()}
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
}));

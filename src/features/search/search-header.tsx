import X from 'lucide-react-native/icons/x';
import type { Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Band, BandStatusBar } from '../../ui/band';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { SearchField } from '../../ui/search-field';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { createThemedStyles } from '../../ui/use-theme';

interface SearchHeaderProps {
  text: string;
  /** Hides the title and shows Cancel, to leave room for results above the keyboard. */
  isSearching: boolean;
  inputRef: Ref<TextInput>;
  onChangeText: (text: string) => void;
  onFocus: () => void;
  onSubmit: () => void;
  onCancel: () => void;
}

/** At large text sizes, the word would take a third of the field's width. */
function CancelButton({ onPress }: { onPress: () => void }) {
  if (useIsLargeText()) return <IconButton isOnBand icon={X} label="Cancel" onPress={onPress} />;
  return <Button variant="text" color="onBand" label="Cancel" onPress={onPress} />;
}

export function SearchHeader(props: SearchHeaderProps) {
  const { text, isSearching, inputRef, onChangeText, onFocus, onSubmit, onCancel } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <BandStatusBar />
      {!isSearching && (
        <Band style={styles.title}>
          <Text role="heading" variant="display" color="onBand">
            Look up any{'\n'}NYC address
          </Text>
        </Band>
      )}
      <View style={[styles.fieldRow, isSearching && styles.compactFieldRow]}>
        <SearchField
          ref={inputRef}
          isOnBand
          label="Search"
          placeholder="Address, ZIP, landlord…"
          value={text}
          onChangeText={onChangeText}
          onFocus={onFocus}
          onSubmitEditing={onSubmit}
          style={styles.field}
        />
        {isSearching && <CancelButton onPress={onCancel} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { backgroundColor: colors.band },
  title: { paddingBottom: spacing.lg },
  fieldRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: 18,
  },
  compactFieldRow: { paddingRight: spacing.sm, paddingBottom: 14 },
  field: { flex: 1 },
}));

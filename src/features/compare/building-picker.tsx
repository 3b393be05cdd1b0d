import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOtherSide, SIDES, type Pair, type Side } from '../../domain/compare/pair';
import type { SelectionProblem } from '../../domain/compare/selection';
import type { BuildingPlace } from '../../domain/place';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ScrollScreen } from '../../ui/scroll-screen';
import { SearchField } from '../../ui/search-field';
import { spacing } from '../../ui/theme';
import { useAndroidBack } from '../../ui/use-android-back';
import type { SideReport } from '../../use-cases/compare/build-comparison';
import { BuildingChoices } from './building-choices';
import { BuildingSlot, SIDE_NAMES } from './building-slot';
import { SideMarker } from './side-marker';

const PROBLEM_TEXT: Record<SelectionProblem, string> = {
  invalidId: 'This link doesn’t name a building. Search for the address instead.',
  notFound: 'The city lists no such lot. It may have been renumbered. Search for the address instead.',
  sameLot: 'Both addresses are on the same tax lot, so they share one report. Choose a different building.',
};

interface BuildingPickerProps {
  sides: Pair<SideReport>;
  activeSide: Side;
  onActivate: (side: Side) => void;
  onSelect: (place: BuildingPlace) => void;
  /** Keeps the active side's current building. */
  onCancel: () => void;
}

/** The Compare screen while one side is being chosen: a search field takes that side's position on the band. */
export function BuildingPicker({ sides, activeSide, onActivate, onSelect, onCancel }: BuildingPickerProps) {
  const [text, setText] = useState('');
  const [isSameLotSelected, setIsSameLotSelected] = useState(false);
  const active = sides[activeSide];
  const bbls = SIDES.map((side) => getSideBbl(sides[side]));
  const canCancel = active.status === 'selected';
  const linkProblem = active.status === 'empty' && text === '' ? active.problem : null;
  const problem = isSameLotSelected ? 'sameLot' : linkProblem;

  useAndroidBack(canCancel, onCancel);

  function handleChangeText(newText: string) {
    setText(newText);
    setIsSameLotSelected(false);
  }

  function handleSelect(place: BuildingPlace) {
    if (place.bbl === bbls[getOtherSide(activeSide)]) setIsSameLotSelected(true);
    else onSelect(place);
  }

  const headerContent = SIDES.map((side) => {
    const current = sides[side];
    if (side !== activeSide) {
      const report = current.status === 'selected' ? current.report : null;
      return <BuildingSlot key={side} side={side} report={report} onPress={() => onActivate(side)} />;
    }
    return (
      <View key={side} style={styles.searchRow}>
        <SideMarker side={side} size={18} isOnBand />
        <SearchField
          label={SIDE_NAMES[side]}
          placeholder="Search an address"
          isOnBand
          value={text}
          onChangeText={handleChangeText}
          style={styles.field}
        />
      </View>
    );
  });

  return (
    <ScrollScreen
      variant="band"
      title="Compare"
      headerContent={headerContent}
      actions={canCancel && <Button variant="text" color="onBand" label="Cancel" onPress={onCancel} />}
    >
      {problem !== null && <Banner message={PROBLEM_TEXT[problem]} style={styles.banner} />}
      <BuildingChoices
        text={text}
        excludedBbls={bbls.filter((bbl) => bbl !== null)}
        onSelect={handleSelect}
      />
    </ScrollScreen>
  );
}

function getSideBbl(side: SideReport) {
  return side.status === 'selected' && side.report.place.kind === 'building' ? side.report.place.bbl : null;
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  field: { flex: 1 },
  banner: { marginTop: spacing.lg },
});

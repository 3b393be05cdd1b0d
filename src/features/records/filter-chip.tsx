import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import type { Option } from '../../ui/option';
import { Sheet } from '../../ui/sheet';

/** A sheet is not virtualized, and a large lot has hundreds of apartments. */
const OPTION_PAGE_LENGTH = 100;

interface FilterChipProps<Value> {
  /** Names the filter, and labels the chip while no value is selected. */
  title: string;
  selectedLabel: string | null;
  options: readonly (Option<Value | null> & { detail?: string })[];
  selectedValue: Value | null;
  onSelect: (value: Value | null) => void;
  /** A row under the options, such as their loading state. */
  children?: ReactNode;
}

/** A chip that opens a sheet of options. The value null selects everything. */
export function FilterChip<Value extends string>(props: FilterChipProps<Value>) {
  const { title, selectedLabel, options, selectedValue, onSelect, children } = props;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [shownOptionCount, setShownOptionCount] = useState(OPTION_PAGE_LENGTH);

  function selectValue(value: Value | null) {
    setIsSheetVisible(false);
    onSelect(value);
  }

  return (
    <>
      <Chip
        label={selectedLabel ?? title}
        aria-label={selectedLabel === null ? title : `${title}: ${selectedLabel}`}
        aria-expanded={isSheetVisible}
        hasMenu
        isSelected={selectedValue !== null}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        <Card role="radiogroup" aria-label={title}>
          {options.slice(0, shownOptionCount).map(({ value, label, detail }) => (
            <ListRow
              key={value ?? ''}
              role="radio"
              aria-checked={value === selectedValue}
              title={label}
              subtitle={detail}
              hasChevron={false}
              trailing={value === selectedValue && <Icon icon={Check} />}
              onPress={() => selectValue(value)}
            />
          ))}
          {children}
        </Card>
        {options.length > shownOptionCount && (
          <Button
            variant="secondary"
            label="Show more"
            onPress={() => setShownOptionCount(shownOptionCount + OPTION_PAGE_LENGTH)}
          />
        )}
      </Sheet>
    </>
  );
}

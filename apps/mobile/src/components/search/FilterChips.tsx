import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Chip } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/store';
import { exploreChanged, selectExplore } from '@/store/explore';
import { appliedFilters, type Filters } from '@/store/filters';
import { ChipRail } from './ChipRail';
import { FiltersSheet } from './FiltersSheet';

const SHORTCUTS = ['Gender', 'Budget', 'Stay'];

/** The chips that open the Filters sheet, then one for each filter in force. */
export function FilterChips({ children }: { children?: ReactNode }) {
  const dispatch = useAppDispatch();
  const { filters } = useAppSelector(selectExplore);
  const [isOpen, setOpen] = useState(false);
  const [openings, setOpenings] = useState(0);
  const applied = appliedFilters(filters);

  function open() {
    Keyboard.dismiss();
    setOpenings(openings + 1);
    setOpen(true);
  }

  function apply(next: Filters) {
    dispatch(exploreChanged({ filters: next }));
    setOpen(false);
  }

  return (
    <>
      <ChipRail>
        <Chip icon="options-outline" label="Filters" onPress={open} />
        {applied.map(({ label, without }) => (
          <Chip
            key={label}
            applied
            label={label}
            accessibilityLabel={`Remove filter ${label}`}
            onPress={() => apply(without)}
          />
        ))}
        {children}
        {applied.length === 0 && SHORTCUTS.map((label) => <Chip key={label} label={label} onPress={open} />)}
      </ChipRail>
      <FiltersSheet
        // Each opening starts from the filters in force.
        key={openings}
        open={isOpen}
        applied={filters}
        onApply={apply}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Chip, Sheet } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/store';
import { exploreChanged, selectExplore } from '@/store/explore';
import { appliedFilters, type Filters } from '@/store/filters';
import { ChipRail } from './ChipRail';
import { FiltersForm } from './FiltersForm';

const SHORTCUTS = ['Gender', 'Budget', 'Stay'];

/** The chips that open the Filters sheet, then one for each filter in force. */
export function FilterChips({ children }: { children?: ReactNode }) {
  const dispatch = useAppDispatch();
  const { filters } = useAppSelector(selectExplore);
  const [isOpen, setOpen] = useState(false);
  const applied = appliedFilters(filters);

  function open() {
    Keyboard.dismiss();
    setOpen(true);
  }

  function apply(next: Filters) {
    dispatch(exploreChanged({ filters: next }));
    setOpen(false);
  }

  return (
    <>
      <ChipRail>
        <Chip
          icon="options-outline"
          label={applied.length > 0 ? `Filters · ${applied.length}` : 'Filters'}
          accessibilityLabel="Filters"
          onPress={open}
        />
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
      <Sheet open={isOpen} onClose={() => setOpen(false)} title="Filters">
        <FiltersForm applied={filters} onApply={apply} />
      </Sheet>
    </>
  );
}

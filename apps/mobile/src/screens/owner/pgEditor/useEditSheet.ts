import { useState } from 'react';

/** A sheet that adds a record or edits one. The record stays set while the sheet slides away. */
export function useEditSheet<Item>() {
  const [{ isOpen, item, opening }, setState] = useState<{ isOpen: boolean; item?: Item; opening: number }>({
    isOpen: false,
    opening: 0,
  });
  return {
    isOpen,
    item,
    /** A key that gives each opening a fresh form. */
    opening,
    open: (chosen?: Item) => setState({ isOpen: true, item: chosen, opening: opening + 1 }),
    close: () => setState((state) => ({ ...state, isOpen: false })),
  };
}

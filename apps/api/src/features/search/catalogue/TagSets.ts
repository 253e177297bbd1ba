import { SlotSet } from './SlotSet';
import type { Tag } from './tags';

const NONE = { slots: new SlotSet(), size: 0 };

/** The slots under each tag. What it gives out is its own, so change none of it. */
export class TagSets {
  private readonly sets = new Map<Tag, typeof NONE>();

  add(slot: number, tags: Tag[]) {
    for (const tag of tags) {
      let set = this.sets.get(tag);
      if (!set) this.sets.set(tag, (set = { slots: new SlotSet(), size: 0 }));
      if (set.slots.has(slot)) continue;
      set.slots.add(slot);
      set.size++;
    }
  }

  remove(slot: number) {
    for (const set of this.sets.values()) {
      if (!set.slots.has(slot)) continue;
      set.slots.remove(slot);
      set.size--;
    }
  }

  under(tag: Tag) {
    return this.sets.get(tag) ?? NONE;
  }
}

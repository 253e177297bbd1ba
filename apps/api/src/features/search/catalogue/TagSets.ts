import { TypedFastBitSet as Slots } from 'typedfastbitset';
import { LISTED, type Tag } from './tags';

const NONE = new Slots();

export const inAny = ([first = NONE, ...rest]: Slots[]) =>
  rest.length === 0 ? first : rest.reduce((all, set) => all.union(set), first.clone());

/** The slots under each tag. What it gives out may be its own, so change none of it. */
export class TagSets {
  private readonly sets = new Map<Tag, { slots: Slots; size: number }>();
  private slotCount = 0;
  private trimmedAt = 0;

  add(slot: number, tags: Tag[]) {
    this.slotCount = Math.max(this.slotCount, slot + 1);
    for (const tag of tags) {
      let set = this.sets.get(tag);
      if (!set) this.sets.set(tag, (set = { slots: new Slots(), size: 0 }));
      // Not `checkedAdd`, which loses the slot when the set has to grow.
      if (!set.slots.has(slot)) set.size++;
      set.slots.add(slot);
    }
  }

  remove(slot: number) {
    for (const set of this.sets.values()) {
      if (!set.slots.has(slot)) continue;
      set.slots.remove(slot);
      set.size--;
    }
  }

  /** A set doubles as it grows, and every search would read the empty half. */
  trim() {
    if (this.trimmedAt === this.slotCount) return;
    for (const { slots } of this.sets.values()) slots.trim();
    this.trimmedAt = this.slotCount;
  }

  anyOf(tags: Tag[]) {
    return inAny(tags.flatMap((tag) => this.sets.get(tag)?.slots ?? []));
  }

  inAll([first = this.anyOf([LISTED]), ...rest]: Slots[]) {
    return rest.length === 0 ? first : rest.reduce((common, set) => common.intersection(set), first.clone());
  }

  rarestOf(tags: Tag[], count: number) {
    return [...new Set(tags)]
      .map((tag) => this.sets.get(tag) ?? { slots: NONE, size: 0 })
      .sort((a, b) => a.size - b.size)
      .slice(0, count)
      .map(({ slots }) => slots);
  }
}

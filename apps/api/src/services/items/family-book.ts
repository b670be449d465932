import type { FamilyRow } from '../../db/schema/items';
import { groupBy, sole } from '../../lib/group';
import { contradict, nameKey, traitKey, type Traits } from './names';

/** Whether users see a family: it is neither merged away nor left over from an undone import. */
export const isShown = (family: FamilyRow): boolean => family.forms.length > 0;

export interface FamilyChanges {
  /** The numbers of the families that were started, those that got their ids back included. */
  created: number[];
  added: FamilyRow[];
  edited: { before: FamilyRow; after: FamilyRow }[];
}

/** A game's families while they are being edited. Nothing is stored until `changes` is saved. */
export class FamilyBook {
  readonly #gameId: string;
  /** As they were when the book was opened, in the order of their numbers. */
  readonly #stored: readonly FamilyRow[];
  readonly #current: Map<number, FamilyRow>;
  readonly #spellings: Record<keyof Traits, Map<string, string | null>>;
  readonly #created = new Set<number>();
  #lastNumber: number;
  #byName: Map<string, FamilyRow[]> | undefined;

  constructor(gameId: string, stored: readonly FamilyRow[]) {
    this.#gameId = gameId;
    this.#stored = stored;
    this.#current = new Map(stored.map((family) => [family.number, family]));
    this.#spellings = {
      category: spellingsOf(stored, 'category'),
      rarity: spellingsOf(stored, 'rarity'),
    };
    this.#lastNumber = stored.at(-1)?.number ?? 0;
  }

  all(): FamilyRow[] {
    return [...this.#current.values()];
  }

  get(number: number): FamilyRow {
    const family = this.#current.get(number);
    if (!family) throw new RangeError(`${this.#gameId} has no family ${number}`);
    return family;
  }

  /** The family, or the one that it was merged into. */
  heirOf(number: number): FamilyRow {
    return this.get(this.get(number).mergedInto ?? number);
  }

  /** The families that went by this name when the book was opened, under merged names too. */
  named(key: string): FamilyRow[] {
    const heirs = this.#everNamed(key).map(({ number }) => this.heirOf(number));
    return heirs.filter((heir, at) => isShown(heir) && heirs.indexOf(heir) === at);
  }

  readonly hasName = (key: string): boolean => this.named(key).length > 0;

  /** A category or rarity as the game already spells it, if the game uses it. */
  spelling(trait: keyof Traits, word: string | null): string | null | undefined {
    const words = this.#spellings[trait];
    return word && words.size > 0 ? words.get(traitKey(word)) : undefined;
  }

  /** Starts a family, which shows once it has a form. One that an undo hid gets its id back. */
  create(thing: Traits & { name: string; key: string }, describedBy: number): number {
    const hidden = this.#everNamed(thing.key).filter(
      (family) =>
        !isShown(family) &&
        family.mergedInto === null &&
        !this.#created.has(family.number) &&
        !contradict(family, thing),
    );
    const number = sole(hidden)?.number ?? ++this.#lastNumber;
    this.#created.add(number);
    this.#current.set(number, {
      gameId: this.#gameId,
      number,
      name: thing.name,
      category: null,
      rarity: null,
      imageUrl: null,
      aliases: [],
      forms: [],
      describedBy,
      mergedInto: null,
    });
    return number;
  }

  /** An array counts as changed unless it is the one that the family already holds. */
  edit(number: number, fields: Partial<FamilyRow>): void {
    const family = this.get(number);
    const keys = Object.keys(fields) as (keyof FamilyRow)[];
    if (keys.some((key) => fields[key] !== family[key])) {
      this.#current.set(number, { ...family, ...fields });
    }
  }

  changes(): FamilyChanges {
    return {
      created: [...this.#created],
      added: this.all().slice(this.#stored.length),
      edited: this.#stored
        .filter((before) => before !== this.get(before.number))
        .map((before) => ({ before, after: this.get(before.number) })),
    };
  }

  #everNamed(key: string): FamilyRow[] {
    this.#byName ??= groupBy(this.#stored, ({ name }) => nameKey(name));
    return this.#byName.get(key) ?? [];
  }
}

function spellingsOf(families: readonly FamilyRow[], trait: keyof Traits) {
  const words = new Set(families.filter(isShown).map((family) => family[trait]));
  return new Map([...words].map((word) => [traitKey(word), word]));
}

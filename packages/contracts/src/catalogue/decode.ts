import { nameWithForm, toInstant, type Family, type Item } from '../core';
import { COUNTING_WINDOW, reconcile, type SourceValue, type Vote } from '../values';
import type { Catalogue } from './catalogue';
import { readPooled } from './columns';
import { fromImagePattern } from './image-pattern';
import { readLayout, type Place } from './layout';
import { readList } from './list-columns';
import { priceLadder } from './price-ladder';
import { valueMemory } from './value-memory';
import type { CatalogueWire } from './wire';

export function decodeCatalogue(wire: CatalogueWire): Catalogue {
  const { game } = wire;
  const layout = readLayout(wire);
  const aliases = new Map(wire.families.aliases);
  const familyAt = readFamilies(wire.families, aliases, layout.familyIdAt);
  const inShopAt = readPooled(wire.inShop, false);
  const readers = wire.lists.map(readList);
  const voters = readers.filter(({ list }) => list.copyOf === null);
  const rowsBetween = priceLadder(voters, layout.rowCount);
  const valuesAt = valueMemory(voters);
  const items = new Map<number, Item>();

  const votesAt = (row: number): Vote[] =>
    voters.map((reader) => reader.voteAt(row)).filter((vote) => vote !== undefined);

  const itemAt = (place: Place) => remembered(items, place.row, () => buildItem(place));

  function buildItem({ id, form, position, row }: Place): Item {
    const family = familyAt(position);
    return {
      id,
      gameId: game.id,
      name: nameWithForm(game.formAxes, family.name, form),
      aliases: [...family.aliases],
      imageUrl: family.imageUrl,
      inShop: inShopAt(row),
      familyId: family.id,
      form,
      qualifier: family.qualifier,
    };
  }

  function sourcesAt({ id, row }: Place): SourceValue[] {
    return readers.flatMap(({ list, voteAt, demandAt }) => {
      const vote = voteAt(row);
      if (!vote) return [];
      return {
        itemId: id,
        sourceId: list.id,
        sourceName: list.name,
        value: vote.value,
        measuredAt: toInstant(vote.measuredAt),
        copyOf: list.copyOf,
        demand: demandAt(row),
        listedValue: null,
        changedAt: null,
      };
    });
  }

  function startingFormAt(position: number, now: number): Item | undefined {
    const forms = layout.formsAt(position);
    if (forms.length === 0) return undefined;
    const firstRow = layout.firstRowAt(position);
    const measuredSince = (since: number) =>
      forms.findIndex((_, at) => votesAt(firstRow + at).some((vote) => vote.measuredAt >= since));
    const current = forms.length === 1 ? 0 : measuredSince(now - COUNTING_WINDOW);
    return itemAt(layout.placeAt(position, current >= 0 ? current : Math.max(measuredSince(0), 0)));
  }

  function worthAt(position: number): number {
    const first = layout.firstRowAt(position);
    const end = first + layout.formsAt(position).length;
    for (let row = first; row < end; row++) {
      for (const { valueAt } of voters) {
        const value = valueAt(row);
        if (value !== undefined) return value;
      }
    }
    return -1;
  }

  function withFamily<T>(familyId: string, read: (position: number) => T): T | undefined {
    const position = layout.positionOf(familyId);
    return position === undefined ? undefined : read(position);
  }

  function withItem<T>(itemId: string, read: (place: Place) => T): T | undefined {
    const place = layout.placeOf(itemId);
    return place && read(place);
  }

  return {
    game,
    lists: readers.map(({ list }) => list),
    names: wire.families.names,
    aliases,
    familyAt,
    family: (familyId) => withFamily(familyId, familyAt),
    item: (itemId) => withItem(itemId, itemAt),
    forms: (familyId) =>
      withFamily(familyId, (position) =>
        layout.formsAt(position).map((_, at) => itemAt(layout.placeAt(position, at))),
      ) ?? [],
    startingForm: (familyId, now) => withFamily(familyId, (at) => startingFormAt(at, now)),
    sources: (itemId) => withItem(itemId, sourcesAt) ?? [],
    value(itemId, now) {
      const place = layout.placeOf(itemId);
      if (!place) return reconcile(itemId, [], now);
      const { id, row } = place;
      return remembered(valuesAt(now), row, () => reconcile(id, votesAt(row), now));
    },
    worthAt,
    movedItemIds: () =>
      [...new Set(voters.flatMap((voter) => voter.movedRows()))].map(layout.idOfRow),
    *pricedBetween(low, high, now) {
      for (const row of rowsBetween(low, high, now)) yield layout.idOfRow(row);
    },
  };
}

function remembered<T>(known: Map<number, T>, row: number, make: () => T): T {
  let made = known.get(row);
  if (made === undefined) known.set(row, (made = make()));
  return made;
}

function readFamilies(
  columns: CatalogueWire['families'],
  aliases: Catalogue['aliases'],
  idAt: (position: number) => string,
): Catalogue['familyAt'] {
  const categoryAt = readPooled(columns.category, null);
  const rarityAt = readPooled(columns.rarity, null);
  const qualifierAt = readPooled(columns.qualifier, null);
  const imageAt = readPooled(columns.image, null);
  const built = new Array<Family | undefined>(columns.names.length);

  function build(position: number): Family {
    const name = columns.names[position];
    if (name === undefined) throw new RangeError(`No family stands at position ${position}`);
    const image = imageAt(position);
    return {
      id: idAt(position),
      name,
      aliases: aliases.get(position) ?? [],
      category: categoryAt(position),
      rarity: rarityAt(position),
      qualifier: qualifierAt(position),
      imageUrl: image && fromImagePattern(image, name),
    };
  }
  return (position) => (built[position] ??= build(position));
}

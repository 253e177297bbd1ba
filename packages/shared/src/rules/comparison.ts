import { AMENITIES, GENDER_LABELS, sharingLabel } from '../schemas/kinds';
import type { PgDetail } from '../schemas/pgs';
import { weekdayOf } from './dates';
import { distanceKm, formatDistance, type Origin } from './distance';
import { formatRupees } from './money';
import { bedsFreeIn, lowestRate, MEALS, mealOn } from './pgText';
import { plural } from './text';

export const COMPARED = { fewest: 2, most: 3 };

export interface Cell {
  text: string;
  /** `best` is the cheapest, nearest or highest rated; `lacking` is what a PG does not have or say. */
  mark?: 'best' | 'present' | 'lacking';
}

interface Row {
  label: string;
  cells: Cell[];
}

interface Measure {
  of: (pg: PgDetail) => number | null;
  word: (value: number, pg: PgDetail) => string;
  without?: string;
  best?: (...values: number[]) => number;
}

function measured(pgs: PgDetail[], label: string, { of, word, without = '', best }: Measure): Row {
  const known = pgs.map(of).filter((value) => value !== null);
  // Where all are level, or only one has a figure, none is better.
  const winner = best && new Set(known).size > 1 ? best(...known) : undefined;
  const cellOf = (pg: PgDetail): Cell => {
    const value = of(pg);
    if (value === null) return { text: without, mark: 'lacking' };
    return { text: word(value, pg), ...(value === winner && { mark: 'best' }) };
  };
  return { label, cells: pgs.map(cellOf) };
}

function moveInCost(pg: PgDetail) {
  const rent = lowestRate(pg, 'month');
  return rent && rent + pg.deposit;
}

/** PGs side by side, as titled groups of rows. A row that none of them has anything for is left out. */
export function comparisonOf(pgs: PgDetail[], origin: Origin | null) {
  const price = (label: string, of: Measure['of']) =>
    measured(pgs, label, {
      of,
      word: (rupees) => formatRupees(rupees),
      without: 'Not offered',
      best: Math.min,
    });
  const stated = (label: string, of: (pg: PgDetail) => string | undefined, without = 'Not stated'): Row => ({
    label,
    cells: pgs.map(of).map((text) => (text ? { text } : { text: without, mark: 'lacking' })),
  });
  const ticked = (label: string, has: (pg: PgDetail) => boolean): Row => ({
    label,
    cells: pgs.map((pg) => (has(pg) ? { text: 'Yes', mark: 'present' } : { text: 'No', mark: 'lacking' })),
  });
  const sharings = [...new Set(pgs.flatMap((pg) => pg.sharingTypes.map(({ sharing }) => sharing)))].sort();

  const groups = {
    Price: [
      ...sharings.map((sharing) =>
        price(`${sharingLabel(sharing)}, a month`, (pg) => lowestRate(pg, 'month', sharing)),
      ),
      price('To move in: lowest rent and deposit', moveInCost),
      price('Day stay, a night', (pg) => lowestRate(pg, 'day')),
      ticked('Food in the rent', (pg) => pg.foodIncluded),
      ticked('Electricity in the rent', (pg) => pg.electricityIncluded),
    ],
    'The place': [
      stated('For', (pg) => GENDER_LABELS[pg.gender]),
      measured(pgs, 'Beds free', { of: (pg) => bedsFreeIn(pg), word: (beds) => String(beds) }),
      measured(pgs, 'Rating', {
        of: (pg) => (pg.ratingCount > 0 ? pg.ratingAvg : null),
        word: (average, pg) => `${average.toFixed(1)} (${pg.ratingCount})`,
        without: 'New',
        best: Math.max,
      }),
      ...(origin
        ? [
            measured(pgs, `Distance from ${origin.name}`, {
              of: (pg) => distanceKm(origin.point, pg),
              word: (km) => formatDistance(km),
              best: Math.min,
            }),
          ]
        : []),
    ],
    'Today’s food': MEALS.map(({ meal, label }) =>
      stated(label, (pg) => mealOn(pg.menu, weekdayOf(pg.today), meal), 'Not served'),
    ),
    'House rules': [
      stated('Gate time', (pg) => pg.gateTime),
      stated('Visitors', (pg) => pg.visitors),
      measured(pgs, 'Notice period', {
        of: (pg) => (pg.allowsMonth ? pg.noticeDays : null),
        word: (days) => (days > 0 ? plural(days, 'day') : 'None'),
        without: 'Day stays only',
      }),
      stated('Other rules', (pg) => pg.houseRules),
    ],
    Amenities: AMENITIES.map((amenity) => ticked(amenity, (pg) => pg.amenities.includes(amenity))),
  };

  // That nobody has a rating yet, or food in the rent, is worth knowing too.
  const alwaysShown = ['Rating', 'Food in the rent', 'Electricity in the rent'];
  const tells = ({ label, cells }: Row) =>
    alwaysShown.includes(label) || cells.some(({ mark }) => mark !== 'lacking');
  return Object.entries(groups)
    .map(([title, rows]) => ({ title, rows: rows.filter(tells) }))
    .filter(({ rows }) => rows.length > 0);
}

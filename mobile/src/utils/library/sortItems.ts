import { LOCALE } from '~/i18n';
import type { OwnBuild } from '~/store/api';

type SortableItem = Pick<OwnBuild, 'title' | 'pieceCount' | 'createdAt'>;
type Comparator = (a: SortableItem, b: SortableItem) => number;

export const SORT_ORDERS = ['newest', 'oldest', 'title', 'mostPieces', 'fewestPieces'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

/** Puts "Car 2" before "Car 10", and ignores case and accents. */
const titleCollator = new Intl.Collator(LOCALE, { numeric: true, sensitivity: 'base' });

const compareAge: Comparator = (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt);

// A build without a piece count is last in both orders by pieces.
const COMPARATORS: Record<SortOrder, Comparator> = {
  newest: compareAge,
  oldest: (a, b) => compareAge(b, a),
  title: (a, b) => titleCollator.compare(a.title, b.title),
  mostPieces: (a, b) => (b.pieceCount ?? 0) - (a.pieceCount ?? 0),
  fewestPieces: (a, b) =>
    (a.pieceCount ?? Number.MAX_SAFE_INTEGER) - (b.pieceCount ?? Number.MAX_SAFE_INTEGER),
};

/** Items that compare equal are ordered newest first. */
export function sortItems<Item extends SortableItem>(items: Item[], order: SortOrder): Item[] {
  return [...items].sort((a, b) => COMPARATORS[order](a, b) || compareAge(a, b));
}

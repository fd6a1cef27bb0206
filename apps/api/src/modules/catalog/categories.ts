import { stableId } from './product-document.ts';

export interface CategoryDocument {
  _id: string;
  parentId: string | null;
  name: string;
  /** Categories stand in the order in which feeds first named them. */
  sort: number;
}

const idOf = (path: string[]): string => stableId(...path.map((name) => name.toLowerCase()));

/** The categories along a path such as Küche > Pfannen, from the top. */
export function categoriesAlong(path: string[]): Omit<CategoryDocument, 'sort'>[] {
  return path.map((name, depth) => ({
    _id: idOf(path.slice(0, depth + 1)),
    parentId: depth === 0 ? null : idOf(path.slice(0, depth)),
    name,
  }));
}

export function categoryIdsOf(paths: string[][]): string[] {
  return [...new Set(paths.flatMap((path) => categoriesAlong(path).reverse()).map(({ _id }) => _id))];
}

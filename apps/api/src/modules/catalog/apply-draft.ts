import { withPrice, type Content } from '@shop/rules/prices';
import { categoryIdsOf } from './categories.ts';
import {
  stableId,
  type ProductDocument,
  type ProductFields,
  type VariantDocument,
} from './product-document.ts';

/** What a feed says. In both drafts, an absent field leaves the stored one alone. */
export interface VariantDraft {
  options: Record<string, string>;
  priceCents: number;
  regularPriceCents?: number | null;
  stock?: number;
  content?: Content | null;
}

export interface ProductDraft {
  itemNo: string;
  fields: Partial<ProductFields> & { title: string };
  categoryPaths?: string[][];
  variants: VariantDraft[];
  /** False where a row was faulty: its variant is missing here, and must not be deactivated for that. */
  isComplete: boolean;
}

const NEW_PRODUCT: Omit<ProductFields, 'title'> = {
  description: '',
  imagePaths: [],
  active: true,
  maxPerOrder: 10,
  rating: null,
  specs: [],
  deliveryDays: { min: 2, max: 4 },
  manufacturer: null,
  warnings: '',
  vatRate: 19,
};

export function variantIdOf(itemNo: string, options: VariantDraft['options']): string {
  return stableId(itemNo, ...Object.values(options).map((value) => value.toLowerCase()));
}

function applyVariant(
  id: string,
  draft: VariantDraft,
  stored: VariantDocument | undefined,
  now: Date,
): VariantDocument {
  const {
    regularPriceCents = stored?.prices.at(-1)?.regularPriceCents ?? null,
    content = stored?.content ?? null,
  } = draft;
  const importedStock = draft.stock ?? stored?.importedStock ?? null;
  return {
    id,
    options: draft.options,
    active: true,
    prices: withPrice(stored?.prices ?? [], { from: now, priceCents: draft.priceCents, regularPriceCents }),
    content,
    shelf: stored && importedStock === stored.importedStock ? stored.shelf : (importedStock ?? 0),
    reserved: stored?.reserved ?? 0,
    importedStock,
  };
}

export function applyDraft(
  draft: ProductDraft,
  stored: ProductDocument | undefined,
  now: Date,
): ProductDocument {
  const unnamed = new Map(stored?.variants.map((variant) => [variant.id, variant]));
  const named = draft.variants.map((variantDraft) => {
    const id = variantIdOf(draft.itemNo, variantDraft.options);
    const variant = applyVariant(id, variantDraft, unnamed.get(id), now);
    unnamed.delete(id);
    return variant;
  });
  const variants = [
    ...named,
    ...unnamed.values().map((variant) => ({ ...variant, active: variant.active && !draft.isComplete })),
  ];
  const prices = variants
    .filter(({ active }) => active)
    .flatMap((variant) => variant.prices.at(-1)?.priceCents ?? []);
  return {
    ...(stored ?? {
      _id: stableId(draft.itemNo),
      itemNo: draft.itemNo,
      ...NEW_PRODUCT,
      offers: [],
      createdAt: now,
    }),
    ...draft.fields,
    categoryIds: draft.categoryPaths ? categoryIdsOf(draft.categoryPaths) : (stored?.categoryIds ?? []),
    variants,
    minPriceCents: Math.min(...prices),
  };
}

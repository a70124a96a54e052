export const CATEGORY_IDS = [
  'identity',
  'financial',
  'property',
  'insurance',
  'medical',
  'legal',
  'digital',
  'personal',
] as const;

export type CategoryId = (typeof CATEGORY_IDS)[number];

export const CATEGORY_NAMES: Record<CategoryId, string> = {
  identity: 'Identity',
  financial: 'Financial',
  property: 'Property',
  insurance: 'Insurance',
  medical: 'Medical',
  legal: 'Legal',
  digital: 'Digital',
  personal: 'Personal',
};

export function isCategoryId(value: unknown): value is CategoryId {
  return CATEGORY_IDS.some((categoryId) => categoryId === value);
}

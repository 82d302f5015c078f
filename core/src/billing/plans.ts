import { z } from 'zod';

/** The same ids are set up in App Store Connect and in the Play Console. */
export const PRODUCT_IDS = ['predictions.annual', 'predictions.weekly'] as const;
export const productIdSchema = z.enum(PRODUCT_IDS);
export type ProductId = z.infer<typeof productIdSchema>;

export const PLANS: Record<ProductId, { name: string; period: string }> = {
  'predictions.annual': { name: 'Annual', period: 'year' },
  'predictions.weekly': { name: 'Weekly', period: 'week' },
};

export function isProductId(id: unknown): id is ProductId {
  return productIdSchema.safeParse(id).success;
}

export const storeIdSchema = z.enum(['apple', 'google']);
export type StoreId = z.infer<typeof storeIdSchema>;

import type { Plan } from '../../platform/billing';

/** The same in App Store Connect and in the Play Console. */
export const PRODUCT_IDS: Record<Plan, string> = {
  annual: 'hearthfile.annual',
  lifetime: 'hearthfile.lifetime',
};

export async function collectPrices(
  getPrice: (plan: Plan) => Promise<string>,
): Promise<Record<Plan, string>> {
  const [annual, lifetime] = await Promise.all([getPrice('annual'), getPrice('lifetime')]);
  return { annual, lifetime };
}

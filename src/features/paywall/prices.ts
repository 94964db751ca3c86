import i18next from 'i18next';
import type { Plan } from '@/services/contracts/vendors';

export function formatPrice(amount: number, currency: string): string {
  return new Intl.NumberFormat(i18next.language, { style: 'currency', currency }).format(amount);
}

/** The share of twelve monthly payments that a yearly plan saves. */
export function savingOf(plan: Plan, plans: Plan[]): number {
  const monthly = plans.find(({ period, currency }) => period === 'month' && currency === plan.currency);
  return monthly && plan.period === 'year' ? 1 - plan.price / (12 * monthly.price) : 0;
}

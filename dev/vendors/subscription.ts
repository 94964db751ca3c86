import { addMonths } from 'date-fns/addMonths';
import type { Entitlement } from '@/domain/access';
import type { Plan, SubscriptionService } from '@/services/contracts/vendors';
import { answer, useDevState } from './state';

const PLANS: Plan[] = [
  { id: 'yearly', period: 'year', price: 29.99, currency: 'USD' },
  { id: 'monthly', period: 'month', price: 4.99, currency: 'USD' },
];

function verify(entitlement: Omit<Entitlement, 'lastVerifiedAt'> | null): Entitlement {
  const verified = { isPro: false, ...entitlement, lastVerifiedAt: new Date().toISOString() };
  useDevState.setState({ entitlement: verified });
  return verified;
}

function activate(planId: string): Entitlement {
  const plan = PLANS.find(({ id }) => id === planId);
  if (!plan) throw new Error(`No plan ${planId}`);
  const expiresAt = addMonths(new Date(), plan.period === 'year' ? 12 : 1).toISOString();
  return verify({ isPro: true, productId: plan.id, expiresAt });
}

function reread(): Promise<Entitlement> {
  return answer('subscription', () => verify(useDevState.getState().entitlement));
}

export const subscription: SubscriptionService = {
  getPlans: () => answer('subscription', () => PLANS),
  purchase: (planId) => answer('subscription', () => activate(planId)),
  restore: reread,
  getEntitlement: reread,
};

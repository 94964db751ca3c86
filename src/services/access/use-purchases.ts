import { useMutation } from '@tanstack/react-query';
import { isProAt, type Entitlement } from '@/domain/access';
import type { SubscriptionService } from '../contracts/vendors';
import { useRuntime } from '../runtime-context';
import { withinTime } from '../within-time';
import { VENDOR_TIMEOUT_MS } from './access-service';

export type PurchaseProblem = 'purchaseFailed' | 'restoreFailed' | 'nothingToRestore';

type Request = { planId: string } | 'restore';

export interface Purchases {
  purchase(planId: string): void;
  restore(): void;
  isBusy: boolean;
  problem: PurchaseProblem | null;
}

function ask(subscription: SubscriptionService, request: Request): Promise<Entitlement> {
  // A purchase has no time limit, since it waits for the user in the store's own sheet.
  return request === 'restore'
    ? withinTime(VENDOR_TIMEOUT_MS, subscription.restore())
    : subscription.purchase(request.planId);
}

/** The entitlement changes only when the store grants PRO. `onPro` is not called once the screen has closed. */
export function usePurchases(onPro: () => void): Purchases {
  const { subscription, access } = useRuntime();
  const { mutate, isPending, data } = useMutation({
    async mutationFn(request: Request): Promise<PurchaseProblem | null> {
      const canAsk = subscription && (await access.isConnected());
      const entitlement = canAsk ? await ask(subscription, request).catch(() => null) : null;
      if (entitlement && isProAt(entitlement, new Date())) return access.adopt(entitlement).then(() => null);
      if (request !== 'restore') return 'purchaseFailed';
      return entitlement ? 'nothingToRestore' : 'restoreFailed';
    },
  });
  const send = (request: Request): void => mutate(request, { onSuccess: (problem) => problem ?? onPro() });
  return {
    purchase: (planId) => send({ planId }),
    restore: () => send('restore'),
    isBusy: isPending,
    problem: data ?? null,
  };
}

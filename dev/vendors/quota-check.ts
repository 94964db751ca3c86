import type { UsageCounter } from '@/domain/access';
import type { QuotaCheck } from '@/services/contracts/vendors';
import { answer, useDevState } from './state';

function usageOn(date: string): UsageCounter {
  const { usage } = useDevState.getState();
  return usage?.date === date ? usage : { date, scansSaved: 0, securityOps: 0 };
}

export const quotaCheck: QuotaCheck = {
  getUsage: (date) => answer('quotaCheck', () => usageOn(date)),
  recordUse: (meter, date) =>
    answer('quotaCheck', () => {
      const usage = usageOn(date);
      useDevState.setState({ usage: { ...usage, [meter]: usage[meter] + 1 } });
    }),
};

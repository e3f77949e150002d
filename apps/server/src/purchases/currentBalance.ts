import type { Balance, BalanceRequest } from '@word-finder/contract';

import { readBalance } from '../credits/balance';
import { hashInstallId } from '../credits/installs';
import type { Dependencies } from '../dependencies';
import { refreshExpiredSubscriptions } from './purchaseRefresh';

/** Returns the install's balance, including any renewal whose notification has not arrived. */
export async function getCurrentBalance(
  dependencies: Dependencies,
  { installId, utcOffsetMinutes }: BalanceRequest,
): Promise<Balance> {
  const installHash = hashInstallId(installId);
  await refreshExpiredSubscriptions(dependencies, installHash);
  return readBalance(dependencies.database, installHash, utcOffsetMinutes);
}

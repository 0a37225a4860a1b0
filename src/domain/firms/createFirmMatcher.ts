import { createCompanyMatcher } from './companyName';
import { type Firm } from './firm';

/** Returns a function that finds the one firm whose name or alias equals `companyName`. */
export function createFirmMatcher(firms: readonly Firm[]): (companyName: string) => Firm | null {
  return createCompanyMatcher(firms, (firm) => [firm.name, ...firm.aliases]);
}

import type { LocalDate } from '@/domain/dates/localDate';
import type { Ad } from '@/domain/premium/adCatalog';

export interface AdProvider {
  /** Receives no user data. Undefined when there is no ad to show. */
  selectAd(date: LocalDate): Ad | undefined;
  /** Opens a sponsor's page in the system browser. */
  openLink(url: string): Promise<void>;
}

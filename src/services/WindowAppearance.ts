import type { Profile } from '@/domain/profile/profile';

/** The native window behind the React tree. */
export interface WindowAppearance {
  /** Applies to what the system draws: keyboards, pickers and the share sheet. */
  setColorScheme(appearance: Profile['appearance']): void;
  /** The color shows during transitions and behind the keyboard. */
  setBackgroundColor(color: string): Promise<void>;
}

import type { Headline } from './nutrition';
import type { UnitSystem } from './units';

/** The settings that sync between devices. */
export interface Settings {
  units: UnitSystem;
  headline: Headline;
}

export const DEFAULT_SETTINGS: Settings = { units: 'metric', headline: 'carbs' };

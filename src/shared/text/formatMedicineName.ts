import { isolateDirection } from './isolateDirection';

export interface NameWithStrength {
  name: string;
  /** Empty if the medicine has none. */
  strength: string;
}

/** "Metformin 500 mg", for plain text such as a notification or an accessibility label. */
export function formatMedicineName({ name, strength }: NameWithStrength): string {
  const isolatedName = isolateDirection(name);
  return strength === '' ? isolatedName : `${isolatedName} ${isolateDirection(strength)}`;
}

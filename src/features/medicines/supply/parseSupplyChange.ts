import type { Localization } from '../../../shared/i18n/localization';
import { refillUnitsSchema, supplyCountSchema } from '../medicineSchema';
import { parseAmountText, type ParsedAmount, parseDoseAmount } from '../parseAmountText';
import type { SupplyUnit } from './supplyUnits';

export const SUPPLY_CHANGE_KINDS = ['refill', 'correction'] as const;

export interface SupplyChangeInput {
  kind: (typeof SUPPLY_CHANGE_KINDS)[number];
  unitsText: string;
}

export function parseSupplyChange(
  { kind, unitsText }: SupplyChangeInput,
  supplyUnit: SupplyUnit,
  localization: Localization,
): ParsedAmount {
  const schema = kind === 'refill' ? refillUnitsSchema : supplyCountSchema;
  return supplyUnit === 'item'
    ? parseAmountText(unitsText, schema, localization)
    : parseDoseAmount(unitsText, supplyUnit, localization, schema);
}

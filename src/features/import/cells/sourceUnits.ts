import type { ReadingField } from '../../readings/kinds/readingKind';
import { READING_UNITS, type ReadingUnit } from '../../readings/kinds/readingUnits';
import { validateFieldValue } from '../../readings/readingSchema';
import type { UnitName } from './vocabulary';

/** A unit in which a file can give a field's values. */
export interface SourceUnit extends ReadingUnit {
  /** The unit's key in the vocabulary, if it has one. */
  name: string;
  /** Values outside this range do not suggest the unit, although they are within the limits. */
  typicalRange?: [min: number, max: number];
}

function deriveUnit(
  baseUnit: ReadingUnit,
  name: UnitName,
  text: string,
  overrides: Partial<SourceUnit>,
): SourceUnit {
  return { ...baseUnit, name, label: { text }, ...overrides };
}

/** Units that files have but the app never shows. Each keeps the `id` of a unit of its field. */
const FILE_ONLY_UNITS = [
  deriveUnit(READING_UNITS.mg_dl, 'g_l', 'g/L', {
    storedValuePerUnit: 100,
    fractionDigits: 2,
    typicalRange: [0, 3.5],
  }),
  deriveUnit(READING_UNITS.hours, 'minutes', 'min', {
    storedValuePerUnit: 1,
    typicalRange: [25, 1440],
  }),
  deriveUnit(READING_UNITS.hours, 'seconds', 's', {
    storedValuePerUnit: 1 / 60,
    typicalRange: [1441, Infinity],
  }),
];

export function listSourceUnits({ supportedUnits }: ReadingField): SourceUnit[] {
  return [
    ...supportedUnits.map(unit => ({
      ...unit,
      name: unit.id === 'hba1c_percent' ? 'percent' : unit.id,
    })),
    ...FILE_ONLY_UNITS.filter(({ id }) => supportedUnits.some(unit => unit.id === id)),
  ];
}

/** The units in which the median of `values` is a possible reading. A typo cannot move a median. */
export function listPlausibleUnits(field: ReadingField, values: number[]): SourceUnit[] {
  const sortedValues = Float64Array.from(values.filter(value => value > 0)).sort();
  // `medians` holds both middle values, so that one typo among two does not determine the unit.
  const middleIndex = (sortedValues.length - 1) / 2;
  const medians = sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1);
  return listSourceUnits(field).filter(unit => {
    const [min, max] = unit.typicalRange ?? [0, Infinity];
    return medians.some(
      median =>
        median >= min &&
        median <= max &&
        validateFieldValue({ ...field, unit }, median).status !== 'outOfRange',
    );
  });
}

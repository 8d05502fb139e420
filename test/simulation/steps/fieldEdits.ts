import fc from 'fast-check';
import findLastIndex from 'lodash/findLastIndex';
import sortBy from 'lodash/sortBy';

import {
  allowsAmountKind,
  applyHourInterval,
  applyTimePreset,
  selectAmountKind,
  selectRepeatKind,
  setDoseTime,
} from '../../../src/features/medicines/editor/editorChanges';
import {
  type EditorChanges,
  type EditorValues,
  hasDoseTimes,
  isBlankInput,
  type NumberInput,
} from '../../../src/features/medicines/editor/editorValues';
import { changeFormOrStrength, pickUnit } from '../../../src/features/medicines/editor/unitChanges';
import { getMinuteOfDay } from '../../../src/shared/time/localTime';
import { addDays, getTime, MINUTE_MS, type ModelClock } from '../model/calendar';

/** One change that a control of the editor makes. */
export interface FieldEdit {
  getChanges: (values: EditorValues, clock: ModelClock) => EditorChanges;
  toJSON: () => string;
}

function defineEdit<Input>(
  name: string,
  inputArbitrary: fc.Arbitrary<Input>,
  getChanges: (values: EditorValues, input: Input, clock: ModelClock) => EditorChanges,
): fc.Arbitrary<FieldEdit> {
  return inputArbitrary.map(input => ({
    getChanges: (values, clock) => getChanges(values, input, clock),
    toJSON: () => `${name} ${JSON.stringify(input).replaceAll('"', '')}`,
  }));
}

/** The editor shows no times for an as-needed medicine. */
const defineTimeEdit: typeof defineEdit = (name, inputArbitrary, getChanges) =>
  defineEdit(name, inputArbitrary, (values, input, clock) =>
    hasDoseTimes(values) ? getChanges(values, input, clock) : {},
  );

function replaceItem<Item>(items: Item[], index: number, update: (item: Item) => Item): Item[] {
  return items.map((item, itemIndex) => (itemIndex === index % items.length ? update(item) : item));
}

const createIntegerTextArbitrary = (min: number, max: number) =>
  fc.integer({ min, max }).map(String);

// Few times, so that edits and medicines collide. DST skips or repeats the last four in some zone.
const timeArbitrary = fc.constantFrom(
  ...['08:00', '09:00', '10:30', '12:00', '14:05', '18:00', '20:00', '22:00'],
  ...['23:30', '00:00', '01:30', '02:30'],
);

const moveTime = defineTimeEdit(
  'moveTime',
  fc.tuple(fc.nat(3), timeArbitrary),
  (values, [index, time]) => setDoseTime(values, index % values.doseTimes.length, time),
);

const delayDueTime = defineTimeEdit(
  'delayDueTime',
  fc.constantFrom(30, 150, 300),
  (values, minuteCount, { nowMs, timeZone }) => {
    const currentTime = getTime(nowMs, timeZone);
    const index = findLastIndex(values.doseTimes, ({ localTime }) => localTime <= currentTime);
    const newTime = getTime(nowMs + minuteCount * MINUTE_MS, timeZone);
    return setDoseTime(values, Math.max(index, 0), newTime);
  },
);

const delayAllTimes = defineTimeEdit(
  'delayAllTimes',
  fc.constantFrom(150, 240, 420),
  ({ doseTimes }, minuteCount) => {
    const delayedTimes = doseTimes.map(row => ({
      ...row,
      localTime: getTime((getMinuteOfDay(row.localTime) + minuteCount) * MINUTE_MS, 'UTC'),
    }));
    return { doseTimes: sortBy(delayedTimes, 'localTime'), firstDoseTime: null };
  },
);

const addTime = defineTimeEdit('addTime', timeArbitrary, (values, time) =>
  setDoseTime(values, values.doseTimes.length, time),
);

const removeTime = defineTimeEdit('removeTime', fc.nat(3), ({ doseTimes }, index) =>
  doseTimes.length > 1
    ? { doseTimes: doseTimes.filter((_, other) => other !== index % doseTimes.length) }
    : {},
);

export const timePreset = defineTimeEdit(
  'timePreset',
  fc.constantFrom('once', 'twice', 'threeTimes', 'fourTimes'),
  applyTimePreset,
);

const hourInterval = defineTimeEdit(
  'hourInterval',
  fc.tuple(fc.constantFrom(6, 8, 12), timeArbitrary),
  (values, [hours, firstTime]) => applyHourInterval(values, hours, firstTime),
);

const amount = defineEdit(
  'amount',
  fc.tuple(fc.nat(6), fc.constantFrom('2.5', '5', '18', '40')),
  (values, [index, doseAmount]) => {
    switch (values.amountKind) {
      case 'fixed':
        return { doseAmount };
      case 'byTime':
        return { doseTimes: replaceItem(values.doseTimes, index, row => ({ ...row, doseAmount })) };
      case 'byWeekday':
        return { weekdayAmounts: replaceItem(values.weekdayAmounts, index, () => doseAmount) };
      case 'steps':
        return { steps: replaceItem(values.steps, index, row => ({ ...row, doseAmount })) };
    }
  },
);

const amountKind = defineEdit(
  'amountKind',
  fc.tuple(fc.constantFrom('fixed', 'byTime', 'byWeekday', 'steps'), fc.boolean()),
  (values, [kind, isLastStepEndless]) =>
    allowsAmountKind(values, kind) ? { ...selectAmountKind(values, kind), isLastStepEndless } : {},
);

const repeatArbitrary = fc.oneof<fc.MaybeWeightedArbitrary<EditorChanges>[]>(
  { weight: 6, arbitrary: fc.constant({ repeatKind: 'daily' }) },
  fc.record({
    repeatKind: fc.constant('weekdays'),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  }),
  fc.record({
    repeatKind: fc.constant('interval'),
    intervalDays: createIntegerTextArbitrary(2, 30),
  }),
  fc.record({ repeatKind: fc.constant('weekly'), intervalWeeks: createIntegerTextArbitrary(1, 4) }),
  fc.record({
    repeatKind: fc.constant('monthly'),
    intervalMonths: createIntegerTextArbitrary(1, 2),
    dayOfMonth: fc.constantFrom('1', '15', '29', '31'),
  }),
  fc.record({
    repeatKind: fc.constant('cycle'),
    onDayCount: createIntegerTextArbitrary(1, 21),
    offDayCount: createIntegerTextArbitrary(1, 7),
  }),
  fc.constant({ repeatKind: 'asNeeded' }),
);

const repeat = defineEdit('repeat', repeatArbitrary, (values, fields) => ({
  ...fields,
  ...selectRepeatKind(values, fields.repeatKind ?? 'daily'),
}));

const strength = defineEdit('strength', fc.constantFrom('', '1%', '2%'), (values, text) =>
  changeFormOrStrength(values, { strength: text }),
);

const unit = defineEdit('unit', fc.constantFrom('mg', 'ml'), pickUnit);

const starts = defineEdit('starts', fc.integer({ min: -4, max: 8 }), (_, dayOffset, { today }) => ({
  startDate: addDays(today, dayOffset),
}));

const endsOnDate = defineEdit(
  'ends',
  fc.integer({ min: -5, max: 20 }),
  (_, dayOffset, { today }) => ({
    endDate: addDays(today, dayOffset),
    courseUnit: null,
  }),
);

const endsAfterCount = defineEdit(
  'endsAfter',
  fc.tuple(createIntegerTextArbitrary(1, 12), fc.constantFrom('days', 'doses')),
  (values, [courseCount, courseUnit]) => ({
    endDate: null,
    courseCount,
    courseUnit: hasDoseTimes(values) ? courseUnit : 'days',
  }),
);

const endsNever = defineEdit('ends', fc.constant('never'), () => ({
  endDate: null,
  courseUnit: null,
}));

const notes = defineEdit('notes', fc.constantFrom('', 'With food'), (_, text) => ({ notes: text }));

const trackSupply = defineEdit(
  'trackSupply',
  createIntegerTextArbitrary(0, 90),
  (_, remainingUnits) => ({
    isSupplyTracked: true,
    remainingUnits,
  }),
);

export function defineActiveEdit(isActive: boolean): fc.Arbitrary<FieldEdit> {
  return defineEdit('isActive', fc.constant(isActive), () => ({ isActive }));
}

export const dueDoseEditArbitrary = fc.oneof(delayDueTime, delayAllTimes, amount);

export const fieldEditArbitrary = fc.oneof(
  { weight: 12, arbitrary: moveTime },
  { weight: 3, arbitrary: addTime },
  { weight: 3, arbitrary: removeTime },
  { weight: 2, arbitrary: timePreset },
  { weight: 1, arbitrary: hourInterval },
  { weight: 8, arbitrary: amount },
  { weight: 4, arbitrary: amountKind },
  { weight: 4, arbitrary: repeat },
  { weight: 1, arbitrary: strength },
  { weight: 1, arbitrary: unit },
  { weight: 3, arbitrary: starts },
  { weight: 1, arbitrary: endsOnDate },
  { weight: 1, arbitrary: endsAfterCount },
  { weight: 3, arbitrary: endsNever },
  { weight: 1, arbitrary: notes },
  { weight: 1, arbitrary: trackSupply },
);

/** Types into the fields that the edits have left blank, as the editor would demand. */
function fillBlankFields(values: EditorValues): EditorValues {
  const fillInput = (input: NumberInput, text: string) => (isBlankInput(input) ? text : input);
  return {
    ...values,
    doseAmount: fillInput(values.doseAmount, '10'),
    amountPerSupplyUnit: fillInput(values.amountPerSupplyUnit, '10'),
    doseTimes: values.doseTimes.map(row => ({
      ...row,
      doseAmount: fillInput(row.doseAmount, '6'),
    })),
    weekdayAmounts: values.weekdayAmounts.map(input => fillInput(input, '4')),
    steps: values.steps.map((step, index) => ({
      doseAmount: fillInput(step.doseAmount, String(30 - index)),
      duration: fillInput(step.duration, '3'),
    })),
  };
}

export function applyEdits(
  values: EditorValues,
  edits: FieldEdit[],
  clock: ModelClock,
): EditorValues {
  return fillBlankFields(
    edits.reduce((edited, edit) => ({ ...edited, ...edit.getChanges(edited, clock) }), values),
  );
}

import { buildLocalization } from '../../../../test/builders/buildLocalization';
import { buildReading, buildReadingKind } from '../../../../test/builders/buildReading';
import { parseReadingForm } from './parseReadingForm';
import { createEditFormValues, createNewFormValues } from './readingFormValues';

const localization = buildLocalization();
const TIME = {
  nowMs: Date.parse('2027-12-01T12:00:00-05:00'),
  timeZone: 'America/New_York',
  today: '2027-12-01',
};

function parseNew(kindId, changes, time = TIME) {
  const kind = buildReadingKind(kindId);
  const history = { latestReadings: {}, latestMainSleep: null };
  const values = { ...createNewFormValues(kind, history, TIME), ...changes };
  return parseReadingForm(values, { kind, original: null, time, localization });
}

function parseEdit(original, changes, time = TIME) {
  const kind = buildReadingKind(original.kindId, { glucoseUnit: 'mmol_l' });
  const values = { ...createEditFormValues(kind, original, localization), ...changes };
  return parseReadingForm(values, { kind, original, time, localization });
}

function parseSleep(sleepStartTime, localDate, localTime) {
  return parseNew('sleep', { sleepStartTime, dateTime: { localDate, localTime } });
}

describe('a new reading', () => {
  it('needs no pulse', () => {
    expect(parseNew('bp', { value1: '120', value2: '80' }).errors).toEqual({});
  });

  it('is refused with equal pressures', () => {
    const { errors } = parseNew('bp', { value1: '90', value2: '90' });

    expect(errors).toEqual({ pressures: 'Systolic must exceed diastolic' });
  });

  it('is dated at the moment of saving', () => {
    const savingTime = { ...TIME, nowMs: Date.parse('2027-12-01T12:20:00-05:00') };

    expect(parseNew('oxygen', { value1: '97' }, savingTime).draft.localTime).toBe('12:20');
  });

  it('is refused when dated in the future', () => {
    const dateTime = { localDate: '2027-12-01', localTime: '12:01' };

    const { errors } = parseNew('oxygen', { value1: '97', dateTime });

    expect(errors).toEqual({ dateTime: 'That time is still to come. Choose an earlier one.' });
  });
});

describe('sleep', () => {
  it.each([
    ['23:00', '2027-02-01', '07:00', 480],
    ['00:50', '2027-02-01', '06:30', 340],
    ['23:00', '2027-03-14', '05:30', 330],
    ['23:00', '2027-11-07', '05:30', 450],
  ])(
    'from %s to %s %s lasts %i elapsed minutes',
    (startTime, endDate, endTime, expectedMinutes) => {
      expect(parseSleep(startTime, endDate, endTime).draft.value1).toBe(expectedMinutes);
    },
  );

  it('belongs to the day on which it ends', () => {
    expect(parseSleep('23:00', '2027-03-14', '05:30').draft.localDate).toBe('2027-03-14');
  });

  it.each([
    ['07:00', '2027-02-01', '07:00'],
    ['07:30', '2027-11-07', '07:00'],
  ])('from %s to %s %s is refused for its duration', (startTime, endDate, endTime) => {
    expect(Object.keys(parseSleep(startTime, endDate, endTime).errors)).toEqual(['value1']);
  });

  it.each([
    ['06:30', '2027-12-01', '06:30'],
    ['13:00', '2027-12-01', '12:00'],
    ['20:00', '2027-11-30', '20:00'],
  ])(
    'that usually ends at %s ends by default, at noon, on %s at %s',
    (usualEnd, localDate, localTime) => {
      const latestMainSleep = buildReading({ kindId: 'sleep', localTime: usualEnd });
      const history = { latestReadings: {}, latestMainSleep };

      const { dateTime } = createNewFormValues(buildReadingKind('sleep'), history, TIME);

      expect(dateTime).toEqual({ localDate, localTime });
    },
  );
});

describe('editing only the note', () => {
  it.each([
    ['100 mg/dL shown as 5.6 mmol/L', buildReading({ kindId: 'sugar', value1: 100 })],
    ['78.45 kg shown to one decimal', buildReading({ kindId: 'weight', value1: 78.45 })],
    ['the link to an import', buildReading({ importId: 'a' })],
    ['a time with seconds', { ...buildReading(), measuredAt: Date.parse('2027-02-01T11:30:42Z') }],
    [
      'sleep from the second 01:30 of a night',
      buildReading({ kindId: 'sleep', localDate: '2027-11-07', value1: 300 }),
    ],
  ])('keeps %s exactly', (_, original) => {
    expect(parseEdit(original, { note: 'Tired' }).draft).toEqual({ ...original, note: 'Tired' });
  });

  it('keeps the local time after travel', () => {
    const original = buildReading({ localTime: '21:00' });

    const { draft } = parseEdit(original, { note: 'Tired' }, { ...TIME, timeZone: 'Asia/Tokyo' });

    expect(draft).toMatchObject({ localDate: '2027-02-01', localTime: '21:00' });
  });
});

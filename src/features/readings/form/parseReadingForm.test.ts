import { buildReadingLocalization } from '../../../../test/builders/buildLocalization';
import { buildReading } from '../../../../test/builders/buildReading';
import { parseReadingForm } from './parseReadingForm';
import { createEditFormValues, createNewFormValues } from './readingFormValues';

const localization = buildReadingLocalization({ glucoseUnit: 'mmol_l' });
const TIME = {
  nowMs: Date.parse('2027-12-01T12:00:00-05:00'),
  timeZone: 'America/New_York',
  today: '2027-12-01',
};

function parseNew(category, changes, time = TIME) {
  const values = { ...createNewFormValues(category, {}, TIME), ...changes };
  return parseReadingForm(values, { original: null, time, localization });
}

function parseEdit(original, changes, time = TIME) {
  const values = { ...createEditFormValues(original, time, localization), ...changes };
  return parseReadingForm(values, { original, time, localization });
}

function parseSleep(sleepStartTime, localDate, localTime) {
  return parseNew('sleep', { sleepStartTime, sleepEnd: { localDate, localTime } });
}

describe('a new reading', () => {
  it('needs no pulse', () => {
    expect(parseNew('bp', { systolic: '120', diastolic: '80' }).errors).toEqual({});
  });

  it('is refused with equal pressures', () => {
    const { errors } = parseNew('bp', { systolic: '90', diastolic: '90' });

    expect(errors).toEqual({ pressures: 'Systolic must exceed diastolic' });
  });

  it('ignores text typed under another category', () => {
    const { draft } = parseNew('oxygen', { spo2: '97', systolic: '120' });

    expect(draft).toMatchObject({ spo2: 97, systolic: null, sugarContext: null });
  });

  it('is dated at the moment of saving', () => {
    const savingTime = { ...TIME, nowMs: Date.parse('2027-12-01T12:20:00-05:00') };

    expect(parseNew('oxygen', { spo2: '97' }, savingTime).draft.localTime).toBe('12:20');
  });

  it('is refused when dated in the future', () => {
    const dateTime = { localDate: '2027-12-01', localTime: '12:01' };

    const { errors } = parseNew('oxygen', { spo2: '97', dateTime });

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
      expect(parseSleep(startTime, endDate, endTime).draft.sleepMinutes).toBe(expectedMinutes);
    },
  );

  it('belongs to the day on which it ends', () => {
    expect(parseSleep('23:00', '2027-03-14', '05:30').draft.localDate).toBe('2027-03-14');
  });

  it.each([
    ['07:00', '2027-02-01', '07:00'],
    ['07:30', '2027-11-07', '07:00'],
  ])('from %s to %s %s is refused for its duration', (startTime, endDate, endTime) => {
    expect(Object.keys(parseSleep(startTime, endDate, endTime).errors)).toEqual(['sleepMinutes']);
  });

  it.each([
    ['06:30', '06:30'],
    ['13:00', '12:00'],
  ])('after a latest sleep that ended at %s ends by default at %s', (latestEnd, expectedEnd) => {
    const sleep = buildReading({ category: 'sleep', localTime: latestEnd });

    const { sleepEnd } = createNewFormValues('sleep', { sleep }, TIME);

    expect(sleepEnd).toEqual({ localDate: '2027-12-01', localTime: expectedEnd });
  });
});

describe('editing only the note', () => {
  it.each([
    ['100 mg/dL shown as 5.6 mmol/L', buildReading({ category: 'sugar', sugarMgDl: 100 })],
    ['78.45 kg shown to one decimal', buildReading({ category: 'weight', weightKg: 78.45 })],
    ['a time with seconds', { ...buildReading(), measuredAt: Date.parse('2027-02-01T11:30:42Z') }],
    [
      'sleep from the second 01:30 of a night',
      buildReading({ category: 'sleep', localDate: '2027-11-07', sleepMinutes: 300 }),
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

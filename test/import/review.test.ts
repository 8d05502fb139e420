import fc from 'fast-check';
import moment from 'moment';

import { groupSkippedEntries } from '../../src/features/import/plan/groupSkippedEntries';
import { describeSkippedEntries, planFile, summarizeReading } from '../support/import';
import { TestApp } from '../support/TestApp';

let app;

beforeAll(async () => {
  app = await TestApp.start();
});

function planDates(dateTexts, choices, header = 'Date') {
  return planFile(app, [`${header};Pulse`, ...dateTexts.map(text => `${text};66`)], choices);
}

describe('the order of dates', () => {
  it.each([
    [['03/04/2026', '13/04/2026'], 'dayFirst'],
    [['03/04/2026', '03/14/2026'], 'monthFirst'],
    [['14/12/26', '15/12/26'], 'dayFirst'],
  ])('is determined by %j as %s', async (dateTexts, expectedOrder) => {
    expect((await planDates(dateTexts)).dateOrder).toBe(expectedOrder);
  });

  it('is determined by a format in the header', async () => {
    expect((await planDates(['03/04/2026'], {}, 'Date (MM/DD/YYYY)')).dateOrder).toBe('monthFirst');
  });

  it.each([
    [
      ['03.04.2026', '05.04.2026'],
      ['dayFirst', 'monthFirst'],
    ],
    [
      ['13/04/2026', '04/14/2026'],
      ['dayFirst', 'monthFirst'],
    ],
    [
      ['26-12-14', '26-12-15'],
      ['dayFirst', 'yearFirst'],
    ],
  ])('is asked for %j', async (dateTexts, expectedOrders) => {
    expect((await planDates(dateTexts)).dateOrderQuestion.orders).toEqual(expectedOrders);
  });

  it('is not asked for where it changes nothing', async () => {
    expect((await planDates(['04/04/2026', '2026-04-05'])).blocker).toBeNull();
  });

  it('follows the answer', async () => {
    const { readings } = await planDates(['03/04/2026'], { dateOrder: 'monthFirst' });

    expect(readings[0].localDate).toBe('2026-03-04');
  });

  it('gives the right dates for any log, with the right answer if it asks', async () => {
    const logs = fc
      .tuple(fc.nat(3000), fc.array(fc.nat(40), { minLength: 1, maxLength: 5 }))
      .map(([firstDay, offsets]) =>
        offsets.map(offset => moment.utc('2018-01-01').add(firstDay + offset, 'days')),
      );
    const formats = fc.constantFrom(
      ['D/M/YY', 'dayFirst'],
      ['DD.MM.YYYY', 'dayFirst'],
      ['M/D/YY', 'monthFirst'],
      ['MM-DD-YYYY', 'monthFirst'],
    );

    await fc.assert(
      fc.asyncProperty(logs, formats, async (dates, [format, dateOrder]) => {
        const { readings } = await planDates(
          dates.map(date => date.format(format)),
          { dateOrder },
        );

        expect(readings.map(({ localDate }) => localDate)).toEqual(
          dates.map(date => date.format('YYYY-MM-DD')),
        );
      }),
      { seed: 20270201, numRuns: 300 },
    );
  });
});

describe('a unit that the file does not name', () => {
  it.each([
    ['Glucose', '5.5', 'sugar 99.1 random'],
    ['Glucose', '104', 'sugar 104 random'],
    ['Temperature', '98.6', 'temperature 37'],
    ['HbA1c', '48', 'hba1c 6.5'],
    ['Weight', '330', 'weight 149.7'],
  ])('is determined for %s by the value %s', async (header, value, expected) => {
    const { readings } = await planFile(app, [`Date,${header}`, `2026-12-14,${value}`]);

    expect(readings.map(summarizeReading)).toEqual([`2026-12-14 12:00 ${expected}`]);
  });

  it.each([[['176']], [['80', '380']], [['80', '81', '380']]])(
    'is asked for the weights %j',
    async values => {
      const plan = await planFile(app, [
        'Date,Weight',
        ...values.map(value => `2026-12-14,${value}`),
      ]);

      expect(plan.blocker).toBe('unansweredQuestion');
    },
  );

  it('follows the answer', async () => {
    const { readings } = await planFile(app, ['Date,Weight', '2026-12-14,176.4'], {
      unitNames: { weight: 'lb' },
    });

    expect(readings.map(summarizeReading)).toEqual(['2026-12-14 12:00 weight 80']);
  });
});

describe('a row', () => {
  const planRow = row =>
    planFile(app, ['Date,Time,BP,Pulse,Note', '2026-12-13,07:00,120/80,60,Calm', row]);

  it.each([
    ['2026-12-14,07:00,1380/85,70,', 'Systolic 1380 is above 260'],
    ['2026-12-14,07:00,130/8,70,', 'Diastolic 8 is below 30'],
    ['2026-12-14,07:00,80/90,70,', 'In 80/90, systolic must exceed diastolic'],
    ['2026-12-14,07:00,130,70,', '“130” isn’t a pressure such as 120/80'],
    ['2026-12-14,07:00,,Err,', 'Pulse “Err” isn’t a number'],
    ['2026-12-14,07:00,,70.5,', 'Pulse 70.5 isn’t a whole number'],
    ['2026-02-30,07:00,130/85,70,', '“2026-02-30” isn’t a full date'],
    ['2026-12-14,25:00,130/85,70,', '“25:00” isn’t a time'],
    ['2027-02-01,07:01,130/85,70,', 'The date or time is in the future'],
    [',,130/85,70,', 'There is no date'],
    ['2026-12-14,07:00,130,85,70,Calm', 'There are more cells than columns'],
    ['2026-12-14,07:00,-,-,Forgot', 'No value in the imported columns'],
  ])('%s is left out with its reason', async (row, reason) => {
    const plan = await planRow(row);

    expect([plan.readings.length, describeSkippedEntries(app, plan)]).toEqual([
      1,
      [`3: ${reason}`],
    ]);
  });

  it('keeps its pressure if only its pulse is invalid', async () => {
    const { readings } = await planRow('2026-12-14,07:00,130/85,700,');

    expect(summarizeReading(readings[1])).toBe('2026-12-14 07:00 bp 130/85');
  });

  it("has a long note cut to the editor's limit", async () => {
    const plan = await planRow(`2026-12-14,07:00,130/85,70,${'a'.repeat(201)}`);

    expect([plan.readings[1].note, plan.assumptions]).toEqual([
      `${'a'.repeat(199)}…`,
      ['shortenedNote'],
    ]);
  });

  it('is left out if its decimal is also valid as thousands', async () => {
    const plan = await planFile(app, ['Date;Steps', '2026-12-14;8,112'], {
      roles: { '2:1': 'newKind' },
    });

    expect(describeSkippedEntries(app, plan)).toEqual([
      '2: Steps 8,112 could be a decimal or thousands',
    ]);
  });

  it('is listed with the next one if their reason is the same', () => {
    const entries = [2, 3, 4, 7].map(rowNumber => ({ reason: 'duplicate', rowNumber }));

    const [{ ranges }] = groupSkippedEntries(entries);

    expect(ranges.map(range => [range.firstEntry.rowNumber, range.lastRowNumber])).toEqual([
      [2, 4],
      [7, 7],
    ]);
  });
});

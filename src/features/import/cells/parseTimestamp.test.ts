import fc from 'fast-check';
import moment from 'moment';

import { parseTimeCell, parseTimestamp, parseTimeZone } from './parseTimestamp';

const PARAMETERS = { seed: 20270201, numRuns: 150 };

const wallClocks = fc
  .integer({ min: Date.UTC(2002, 0, 1) / 60_000, max: Date.UTC(2060, 0, 1) / 60_000 })
  .map(minute => moment.utc(minute * 60_000).locale('en'));

function assertForWallClocks(assertion) {
  fc.assert(fc.property(wallClocks, assertion), PARAMETERS);
}

describe('parseTimestamp', () => {
  it.each([
    ['DD/MM/YYYY', 'dayFirst'],
    ['D.M.YY', 'dayFirst'],
    ['D. M. YYYY', 'dayFirst'],
    ['ddd DD-MM-YYYY HH:mm', 'dayFirst'],
    ['M/D/YY', 'monthFirst'],
    ['MM/DD/YYYY, h:mm:ss A', 'monthFirst'],
    ['YY-MM-DD', 'yearFirst'],
  ])('reads any date in the format %s as %s', (format, order) => {
    assertForWallClocks(date => {
      expect(parseTimestamp(date.format(format)).dates[order]).toBe(date.format('YYYY-MM-DD'));
    });
  });

  describe.each(['en', 'en-gb', 'es', 'de', 'fr', 'pt-br', 'ru'])('in the locale %s', locale => {
    it.each(['LL', 'll', 'LLLL', 'llll', 'DD-MMM-YY', 'YYYY/M/D', 'YYYYMMDD'])(
      'reads any date in the format %s the same way under every order',
      format => {
        assertForWallClocks(date => {
          const { dates } = parseTimestamp(
            date.clone().locale(locale).format(format).toUpperCase(),
          );

          expect(Object.values(dates)).toEqual(Array(3).fill(date.format('YYYY-MM-DD')));
        });
      },
    );
  });

  it.each([
    'H:mm',
    'HH:mm:ss.SSS',
    'h:mm A',
    'hh:mma',
    'H[h]mm',
    'H [h] mm',
    'H.mm',
    'H:mm [Uhr]',
    'YYYY-MM-DDTHH:mm:ss',
    'DD.MM.YYYY H.mm',
    'HH:mm:ss MMM D YYYY',
  ])('reads any time in the format %s', format => {
    assertForWallClocks(time => {
      expect(parseTimestamp(time.format(format)).time).toBe(time.format('HH:mm'));
    });
  });

  it.each(['X', 'x'])('reads any epoch time in the format %s', format => {
    assertForWallClocks(time => {
      expect(parseTimestamp(time.format(format))).toEqual({ instantMs: time.valueOf() });
    });
  });

  it("reads any spreadsheet's serial number, although it is rounded", () => {
    assertForWallClocks(wallClock => {
      const { dates, time } = parseTimestamp(
        (wallClock.valueOf() / 86_400_000 + 25_569).toFixed(5),
      );

      expect(`${dates.dayFirst} ${time}`).toBe(wallClock.format('YYYY-MM-DD HH:mm'));
    });
  });

  it('throws for no text', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'0123456789 :./-+hapmTZ(') });

    expect(() =>
      fc.sample(texts, { ...PARAMETERS, numRuns: 3000 }).map(parseTimeCell),
    ).not.toThrow();
  });

  it.each([
    '30/02/2026',
    '13/13/2026',
    '2026-02-29',
    'Dec 14',
    '14 jui 2026',
    '24:00',
    '7:60',
    '13:05 am',
    '120/80/66',
    'Average',
  ])('refuses %s', text => {
    expect(parseTimestamp(text)).toBeNull();
  });

  it.each([
    ['2026-12-14T08:05:00+05:30', 'GMT+05:30'],
    ['2026-12-14 08:05:00 -0800', 'GMT-08:00'],
    ['2026-12-14T08:05:00.000Z', 'UTC'],
    ['Mon Dec 14 2026 08:05:00 GMT+0100 (Central European Standard Time)', 'GMT+01:00'],
  ])('reads the zone of %s', (text, expectedZone) => {
    expect(parseTimestamp(text)).toMatchObject({ time: '08:05', timeZone: expectedZone });
  });

  it.each([
    ['p.m.', 'pm'],
    ['Abends', 'evening'],
    ['14/12/2026 manhã', 'morning'],
    ['11/28/26 am', 'am'],
  ])('reads %s as a part of the day', (text, expectedDayPart) => {
    const { dayPart, time } = parseTimestamp(text);

    expect([dayPart, time]).toEqual([expectedDayPart, undefined]);
  });
});

describe('parseTimeCell', () => {
  it.each([
    ['730', '07:30'],
    ['1945', '19:45'],
    ['7.30.15', '07:30'],
    ['9h', '09:00'],
    ['7 p. m.', '19:00'],
    ['12 AM', '00:00'],
    ['0.3125', '07:30'],
  ])('reads %s as %s', (text, expectedTime) => {
    expect(parseTimeCell(text).time).toBe(expectedTime);
  });

  it('refuses 0.25, which is 00:25 or a quarter of a day', () => {
    expect(parseTimeCell('0.25')).toBeNull();
  });
});

describe('parseTimeZone', () => {
  it.each([
    ['europe/berlin', 'Europe/Berlin'],
    ['UTC+0100', 'GMT+01:00'],
    ['-5', 'GMT-05:00'],
    ['IST', undefined],
  ])('reads %s as %s', (text, expectedZone) => {
    expect(parseTimeZone(text)).toBe(expectedZone);
  });
});

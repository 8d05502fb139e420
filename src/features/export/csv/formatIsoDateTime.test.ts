import { formatIsoDateTime } from './formatIsoDateTime';

describe('formatIsoDateTime', () => {
  it.each([
    ['2027-02-01T13:00:00Z', '2027-02-01T08:00:00-05:00'],
    ['2027-02-01T13:00:59Z', '2027-02-01T08:00:00-05:00'],
    ['2027-02-01T08:00:30Z', '2027-02-01T08:00:00+00:00'],
    ['2027-02-01T11:30:00Z', '2027-02-01T08:00:00-03:30'],
    ['2027-01-31T18:15:00Z', '2027-02-01T08:00:00+13:45'],
  ])('formats 08:00 at the instant %s as %s', (isoInstant, expectedText) => {
    const text = formatIsoDateTime(
      { localDate: '2027-02-01', localTime: '08:00' },
      Date.parse(isoInstant),
    );

    expect(text).toBe(expectedText);
  });
});

import { buildFile, planFile, readFileSummaries } from '../support/import';
import { TestApp } from '../support/TestApp';

describe('headers', () => {
  it.each([
    'Date,Time,Systolic (mmHg),Diastolic (mmHg),Heart rate',
    'MEASUREMENT_DATE,TIME,SYS(MMHG),DIA(MMHG),PR(BPM)',
    'Day,When,BP top,BP bottom,HR',
    'Día,Hora,Tensión alta,Tensión baja,Pulsaciones',
    'Messdatum,Uhrzeit,Oberer Wert,Unterer Wert,Puls [/min]',
    'Jour,Heure,PAS,PAD,Fréquence cardiaque',
    'Data,Horario,Sistolica,Diastolica,Batimentos',
    'ДАТА,ВРЕМЯ,САД,ДАД,ЧСС',
  ])('%s give a blood pressure', async header => {
    expect(await readFileSummaries([header, '2026-12-14,08:05,142,88,61'])).toEqual([
      '2026-12-14 08:05 bp 142/88/61',
    ]);
  });

  it.each([
    ['Pulse pressure', '54'],
    ['MAP (mmHg)', '106'],
    ['Irregular pulse', '60'],
    ['Fat-free body weight (kg)', '61'],
    ['Optimal weight (kg)', '70'],
    ['Weight (lb)', '176.4'],
    ['Room temperature (°C)', '31'],
    ['Outside temp (F)', '95'],
    ['Cholesterol (mg/dL)', '180'],
    ['Target', '120/80'],
    ['Día', '14'],
    ['Uploaded', '2026-12-20 10:00'],
    ['Steps', '45000'],
  ])('ignore a column "%s" beside a weight', async (header, cell) => {
    expect(
      await readFileSummaries([`Date,Weight (kg),${header}`, `2026-12-14,80,${cell}`]),
    ).toEqual(['2026-12-14 12:00 weight 80']);
  });

  it.each(['BP (upper arm)', 'Repeat BP'])('give a second pressure under "%s"', async header => {
    expect(await readFileSummaries([`Date,BP,${header}`, '2026-12-14,142/88,138/86'])).toEqual([
      '2026-12-14 12:00 bp 142/88',
      '2026-12-14 12:00 bp 138/86',
    ]);
  });

  it("take the kind of a plain value from the file's name", async () => {
    const file = buildFile(['Date,Value', '2026-12-14,97'], 'spo2.csv');

    expect(await readFileSummaries(file)).toEqual(['2026-12-14 12:00 oxygen 97']);
  });

  it.each([
    ['an unknown language', ['Päivä;Yläpaine;Alapaine', '14.12.2026;142;88']],
    ['no headers', ['14.12.2026;142;88']],
  ])('leave the numbers of a file with %s to the user', async (_, lines) => {
    expect((await planFile(await TestApp.start(), lines)).blocker).toBe('noValueColumn');
  });

  it('give way to a date column that the user chose', async () => {
    const lines = ['Date,Pulse,Uploaded', '2026-12-14,61,2026-12-20'];

    const summaries = await readFileSummaries(lines, { roles: { '2:2': 'date' } });

    expect(summaries).toEqual(['2026-12-20 12:00 pulse 61']);
  });

  it("give way to the user's choices", async () => {
    const roles = { '2:1': 'diastolic', '2:2': 'systolic', '2:3': 'ignored' };

    const summaries = await readFileSummaries(['Date,Sys,Dia,Pulse', '2026-12-14,88,142,61'], {
      roles,
    });

    expect(summaries).toEqual(['2026-12-14 12:00 bp 142/88']);
  });
});

it.each([
  {
    layout: 'profile lines above two tables',
    lines: [
      'Name;Sam',
      'Date of birth;01/02/1950',
      'Weight;79 kg',
      '',
      'Date;Sys;Dia',
      '14/01/2026;120;80',
      '',
      'Date;kg;BMI',
      '02/01/2026;80,5;24',
    ],
    expected: ['2026-01-14 12:00 bp 120/80', '2026-01-02 12:00 weight 80.5'],
  },
  {
    layout: 'an unknown table under a known one',
    lines: ['Date,Pulse', '2026-12-14,66', '', 'Päivä,Askeleet', '2026-12-14,120'],
    expected: ['2026-12-14 12:00 pulse 66'],
  },
  {
    layout: 'a remark between its rows',
    lines: ['Date,Sys,Dia', '2026-12-14,120,80', '', 'Holiday,no cuff', '2026-12-20,122,81'],
    expected: ['2026-12-14 12:00 bp 120/80', '2026-12-20 12:00 bp 122/81'],
  },
  {
    layout: 'a row of units',
    lines: ['Date,Weight', ',lb', '2026-12-14,176.4'],
    expected: ['2026-12-14 12:00 weight 80'],
  },
  {
    layout: 'parts of the day above their columns',
    lines: [
      'Date,Morning,,,Evening,,',
      ',Sys,Dia,Pulse,Sys,Dia,Pulse',
      '2026-12-14,120,80,,130,85,70',
    ],
    expected: ['2026-12-14 08:00 bp 120/80', '2026-12-14 20:00 bp 130/85/70'],
  },
  {
    layout: 'a time for each half of the day',
    lines: ['Date,AM time,AM BP,PM time,PM BP', '2026-12-14,7:30,120/80,7:15,130/85'],
    expected: ['2026-12-14 07:30 bp 120/80', '2026-12-14 19:15 bp 130/85'],
  },
  {
    layout: 'a column for AM or PM',
    lines: ['Date,Time,AM/PM,Pulse', '2026-12-14,12:10,AM,60', '2026-12-14,7:30,PM,66'],
    expected: ['2026-12-14 00:10 pulse 60', '2026-12-14 19:30 pulse 66'],
  },
  {
    layout: 'a date in the first row of each day',
    lines: ['Date,Time,BP', '2026-12-14,8am,120/80/66', ',21h39,125/82'],
    expected: ['2026-12-14 08:00 bp 120/80/66', '2026-12-14 21:39 bp 125/82'],
  },
  {
    layout: 'a date above the times of its day',
    lines: ['Time,Weight', '"Dec 14, 2026",', '7:05 AM,176.4 lbs'],
    expected: ['2026-12-14 07:05 weight 80'],
  },
  {
    layout: 'a column for each meal',
    lines: ['Date,Fasting,2 h after dinner,Bedtime', '2026-12-14,96,160,120'],
    expected: [
      '2026-12-14 08:00 sugar 96 fasting',
      '2026-12-14 20:00 sugar 160 after_meal',
      '2026-12-14 22:00 sugar 120 random',
    ],
  },
  {
    layout: 'tags',
    lines: [
      'Date,Glucose,Tags',
      '2026-12-14 07:00,160,"After meal, Dinner"',
      '2026-12-14 09:00,90,After exercise',
    ],
    expected: ['2026-12-14 07:00 sugar 160 after_meal', '2026-12-14 09:00 sugar 90 random'],
  },
  {
    layout: 'one value in each row',
    lines: [
      'type,startDate,value,unit',
      'Systolic,2026-12-14 08:05,120,mmHg',
      'BodyMass,2026-12-14 08:06,176.4,lb',
      'StepCount,2026-12-14 08:07,66,count',
      'Diastolic,2026-12-14 08:05,80,mmHg',
    ],
    expected: ['2026-12-14 08:05 bp 120/80', '2026-12-14 08:06 weight 80'],
  },
  {
    layout: 'a unit in each row',
    lines: ['Date,Weight,Unit', '2026-12-14,80,kg', '2026-12-15,176.4,lb'],
    expected: ['2026-12-14 12:00 weight 80', '2026-12-15 12:00 weight 80'],
  },
  {
    layout: 'zeros for what was not measured',
    lines: ['Date,Sys,Dia,Pulse,Weight', '2026-12-14,120,80,0,0'],
    expected: ['2026-12-14 12:00 bp 120/80'],
  },
  {
    layout: 'blood sugar in grams per litre',
    lines: ['Date;Glycémie (g/L)', '2026-12-14;1,05'],
    expected: ['2026-12-14 12:00 sugar 105 random'],
  },
])('reads a file with $layout', async ({ lines, expected }) => {
  expect(await readFileSummaries(lines)).toEqual(expected);
});

describe('sleep', () => {
  it.each([
    ['from,to,Deep sleep (s),Heart rate', '2026-12-13 23:00,2026-12-14 06:30,5400,58'],
    ['Date,Bedtime,Wake time', '2026-12-14,11:00 PM,6:30 AM'],
    ['Date,Went to bed,Got up', '2026-12-14,11:00,6:30'],
    ['Sleep start,Sleep end', '2026-12-13 23:00,06:30'],
    ['Sleep start,Minutes asleep', '2026-12-13 23:00,450'],
    ['Date,Fell asleep,Hours slept', '2026-12-14,23:00,7.5'],
    ['Date,Time,Sleep', '2026-12-14,06:30,7:30'],
  ])('is read from %s', async (header, row) => {
    expect(await readFileSummaries([header, row])).toEqual(['2026-12-14 06:30 sleep 450']);
  });

  it('is elapsed time across a change of the clocks', async () => {
    expect(await readFileSummaries(['Date,Bedtime,Woke up', '2026-11-01,23:00,07:00'])).toEqual([
      '2026-11-01 07:00 sleep 540',
    ]);
  });
});

describe('a time', () => {
  it.each([
    ['Date,Pulse', '2026-12-14 08:05,66', '2026-12-14T13:05Z', '08:05'],
    ['Date,Pulse', '2026-12-14T08:05+01:00,66', '2026-12-14T07:05Z', '08:05'],
    ['Date,Time zone,Pulse', '2026-12-14 08:05,Asia/Tokyo,66', '2026-12-13T23:05Z', '08:05'],
    ['Date,Pulse', '2026-12-14T08:05Z,66', '2026-12-14T08:05Z', '03:05'],
    ['Time (UTC),Pulse', '2026-12-14 08:05,66', '2026-12-14T08:05Z', '03:05'],
    ['timestampUnixMs,Pulse', '1797235530123,66', '2026-12-14T08:05Z', '03:05'],
    ['Timestamp,Offset,Pulse', '1797235500,+02:00,66', '2026-12-14T08:05Z', '10:05'],
  ])('under %s as %s is %s, shown as %s', async (header, row, instant, localTime) => {
    const { readings } = await planFile(await TestApp.start(), [header, row]);

    expect(readings).toMatchObject([{ measuredAt: Date.parse(instant), localTime }]);
  });

  it('that the file lacks is stated in the review', async () => {
    const plan = await planFile(await TestApp.start(), [
      'Date,Time,Pulse',
      '2026-12-14,pm,66',
      '2026-12-15,,66',
    ]);

    expect(plan.assumptions).toEqual(['evening', 'noTime']);
  });

  it('that the file lacks is never later than now', async () => {
    expect(await readFileSummaries(['Date,Pulse', '2027-02-01,66'])).toEqual([
      '2027-02-01 07:00 pulse 66',
    ]);
  });
});

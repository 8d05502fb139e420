import { describeSkippedEntries, planFile, summarizeReading } from '../support/import';
import { startAppWithProfile, TestApp } from '../support/TestApp';

const ANA_ROW = '2026-12-14,118/76,70';
const LUIS_ROW = '2026-12-14,142/88,61';
const HEADER = 'Date,BP,Pulse';
const USER_COLUMN_LINES = [`${HEADER},User`, `${LUIS_ROW},Luis`, `${ANA_ROW},Ana`];

let app;

beforeAll(async () => {
  app = await TestApp.start();
});

describe.each([
  ['a column', 'Ana', USER_COLUMN_LINES],
  [
    'two columns',
    'Ana Ruiz',
    [`Vorname,Name,${HEADER}`, `Luis,Ruiz,${LUIS_ROW}`, `Ana,Ruiz,${ANA_ROW}`],
  ],
  ['a column of numbers', 'User No. 2', [`${HEADER},User No.`, `${LUIS_ROW},1`, `${ANA_ROW},2`]],
  ['a column with blanks', '', [`${HEADER},Quem`, `${LUIS_ROW},Luis`, `${ANA_ROW},`]],
  ['a column of memories', 'Memory 2', [`${HEADER},Memory`, `${LUIS_ROW},1`, `${ANA_ROW},2`]],
  [
    'a column of three memories',
    'Speicher Nr. 3',
    [`${HEADER},Speicher Nr.`, `${LUIS_ROW},1`, `${LUIS_ROW},2`, `${ANA_ROW},3`],
  ],
  ['a column of owners', 'Aino', [`${HEADER},Owner`, `${LUIS_ROW},Eino`, `${ANA_ROW},Aino`]],
  [
    'a column with one common name',
    'Aino',
    [`${HEADER},Kuka`, `${LUIS_ROW},Luis`, `${ANA_ROW},Aino`],
  ],
  ['the header of one kind', 'Ana', ['Date,SpO2,Ana BP', '2026-12-14,97,118/76/70']],
  ['a column named "WHO"', 'ANA', [`${HEADER},WHO`, `${LUIS_ROW},LUIS`, `${ANA_ROW},ANA`]],
  ['a column of letters', 'Speicher B', [`${HEADER},Speicher`, `${LUIS_ROW},A`, `${ANA_ROW},B`]],
  ['a column without a header', 'Mum', [`${HEADER},`, `${LUIS_ROW},Dad`, `${ANA_ROW},Mum`]],
  ['headers of different kinds', 'Ana', ['Date,Luis SpO2,Ana BP', '2026-12-14,97,118/76/70']],
  ['possessive headers', 'Ana', ["Date,Luis's SpO2,Ana’s BP", '2026-12-14,97,118/76/70']],
  [
    'a header beside a part of the day',
    'Ana',
    ['Date,PM BP,BP (Ana)', '2026-12-14,142/88,118/76/70'],
  ],
  [
    'headers that split into known words',
    'Ella',
    ['Date,Dale BP,Ella BP', '2026-12-14,142/88,118/76/70'],
  ],
  [
    'headers beside a column of unknown words',
    'Ana',
    ['Date,Sky,Luis BP,Ana BP', '2026-12-14,Sunny,,118/76/70', '2026-12-15,Cloudy,142/88,'],
  ],
  [
    'titles of different kinds',
    'Ana',
    ['Luis', 'Date,SpO2', '2026-12-14,97', 'Ana', HEADER, ANA_ROW],
  ],
  ['headers', 'Ana', ['Date,Luis BP,Ana BP,Ana pulse', '2026-12-14,142/88,118/76,70']],
  ['one header', 'Ana', ['Date,TA,TA (Ana)', '2026-12-14,142/88/61,118/76/70']],
  ['group headers', 'Mama', [',Papa,,Mama,', `${HEADER},BP,Pulse`, `${LUIS_ROW},118/76,70`]],
  ['titles', 'Мама', ['Папа', HEADER, LUIS_ROW, '', 'Мама', HEADER, ANA_ROW]],
  [
    'profile lines',
    'Ana Ruiz',
    ['Prénom,Luis', 'Nom : Ruiz', HEADER, LUIS_ROW, 'Prénom,Ana', 'Nom : Ruiz', HEADER, ANA_ROW],
  ],
  [
    'titles under one profile',
    'Ivan, Мама',
    ['Имя: Ivan', 'Папа', HEADER, LUIS_ROW, 'Мама', HEADER, ANA_ROW],
  ],
  ['lines inside a table', 'User 2', [HEADER, 'User 1', LUIS_ROW, 'User 2', ANA_ROW]],
])('two people, named in %s,', (_, name, lines) => {
  it('give no readings before an answer', async () => {
    expect(await planFile(app, lines)).toMatchObject({
      blocker: 'unansweredQuestion',
      readings: [],
    });
  });

  it('give the readings of the chosen person', async () => {
    const plan = await planFile(app, lines, { person: `name:${name}` });

    expect(plan.readings.map(summarizeReading)).toEqual(['2026-12-14 12:00 bp 118/76/70']);
  });
});

it("lists another person's rows as left out", async () => {
  const plan = await planFile(app, USER_COLUMN_LINES, { person: 'name:Ana' });

  expect(describeSkippedEntries(app, plan)).toEqual(['2: Someone else’s reading']);
});

it('imports every row for the answer "all"', async () => {
  expect((await planFile(app, USER_COLUMN_LINES, { person: 'all' })).readings).toHaveLength(2);
});

it('ignores the letter case of a name', async () => {
  const lines = [...USER_COLUMN_LINES, `${ANA_ROW},ana`];

  expect((await planFile(app, lines, { person: 'name:Ana' })).readings).toHaveLength(2);
});

it.each([
  ['surname', ['Rivera', 'Virtanen']],
  ['initials', ['AR', 'EV']],
])("finds two people by the profile's %s", async (_, names) => {
  const appWithProfile = await startAppWithProfile();
  const lines = [`${HEADER},Kuka`, ...names.map(name => `${ANA_ROW},${name}`)];

  const plan = await planFile(appWithProfile, lines);

  expect(plan.personNames).toEqual(names);
});

it('finds two people who take turns in a long file', async () => {
  const rows = Array(40)
    .fill([`${LUIS_ROW},A`, `${ANA_ROW},B`])
    .flat();

  const plan = await planFile(app, [`${HEADER},Memory`, ...rows]);

  expect(plan.personNames).toEqual(['Memory A', 'Memory B']);
});

it("does not add one person's pulse to another's pressure", async () => {
  const plan = await planFile(app, ['Date,Luis BP,Ana pulse', LUIS_ROW], { person: 'name:Luis' });

  expect(plan.readings.map(summarizeReading)).toEqual(['2026-12-14 12:00 bp 142/88']);
});

it.each(['User', 'Memory'])(
  'pairs a systolic row with the diastolic row of its %s',
  async header => {
    const rows = ['A,Sys,142', 'B,Sys,118', 'A,Dia,88', 'B,Dia,76'].map(row => `2026-12-14,${row}`);

    const plan = await planFile(app, [`Date,${header},Type,Value`, ...rows], {
      person: `name:${header} B`,
    });

    expect(plan.readings.map(summarizeReading)).toEqual(['2026-12-14 12:00 bp 118/76']);
  },
);

it.each([
  ['one user above a totals row', [`${HEADER},User`, `${ANA_ROW},Ana`, 'Average,118/76,70,']],
  ['two devices', [`${HEADER},Device name`, `${ANA_ROW},M3`, `${ANA_ROW},M7`]],
  ['two sources', [`${HEADER},Data source`, `${ANA_ROW},Typed`, `${ANA_ROW},Bluetooth`]],
  ['a flag in words', [`${HEADER},IHB`, `${ANA_ROW},Yes`, `${ANA_ROW},No`]],
  ['a flag in digits', [`${HEADER},IHB`, `${ANA_ROW},0`, `${ANA_ROW},1`]],
  ['weekdays', [`${HEADER},`, `${ANA_ROW},Mon`, `${ANA_ROW},Tue`]],
  [
    'occasional remarks',
    [`${HEADER},Misc`, `${ANA_ROW},dizzy`, `${ANA_ROW},tired`, ANA_ROW, ANA_ROW],
  ],
  ['one name in every header', ['Date,Ana SpO2,Ana heart rate', '2026-12-14,97,70']],
  [
    'a title for each kind',
    ['Pressure log', HEADER, ANA_ROW, 'Oxygen diary', 'Date,SpO2', '2026-12-14,97'],
  ],
  [
    'the title of an unknown table',
    [
      'Acme',
      HEADER,
      ANA_ROW,
      '',
      'Workouts',
      'Date,Steps',
      '2026-12-14,8112',
      '',
      'Date,SpO2',
      '2026-12-14,97',
    ],
  ],
  ['a brand for each kind', ['Date,BP (Omron Evolv),Weight (Salter)', '2026-12-14,118/76,71 kg']],
  ['a site for each kind', ['Fecha,Glucemia capilar,Temperatura axilar', '2026-12-14,104,36.6']],
  ['two locations', ['Date,Home BP,Clinic BP', '2026-12-14,118/76,138/86']],
  ['two arms', ['Date,Left arm,Right arm', '2026-12-14,142/88,138/86']],
  ['repeated measurements', ['Date,First reading,2nd reading', '2026-12-14,142/88,138/86']],
  ['a title for each month', ['November', HEADER, ANA_ROW, '', 'December', HEADER, ANA_ROW]],
  ['names of kinds', ['Date,Name,Value', '2026-12-14,SpO2,97', '2026-12-14,Pulse,66']],
])('asks nothing about %s', async (_, lines) => {
  expect((await planFile(app, lines)).blocker).toBeNull();
});

it.each([
  ['IHB', ['Detected', 'Not detected']],
  ['WHO', ['Optimal', 'High normal', 'Grade 1']],
  ['Specimen', ['Capillary', 'Venous']],
  ['Machine', ['Omron', 'Boots']],
  ['Dizziness', ['1', '2', '3']],
  ['Ruheindikator', ['Grün', 'Rot']],
  ['', ['good', 'tired', 'woozy']],
])('asks nothing about a column "%s" of %j', async (header, labels) => {
  const lines = [`${HEADER},${header}`, ...labels.map(label => `${ANA_ROW},${label}`)];

  expect((await planFile(app, lines)).blocker).toBeNull();
});

it('does not take the headers of an unknown language for names', async () => {
  const roles = { '2:1': 'kind:bp', '2:2': 'kind:pulse', '2:3': 'kind:oxygen' };

  const plan = await planFile(app, ['Päivä,Verenpaine,Syke,Happi', `${ANA_ROW},97`], { roles });

  expect(plan.readings.map(summarizeReading)).toEqual([
    '2026-12-14 12:00 bp 118/76/70',
    '2026-12-14 12:00 oxygen 97',
  ]);
});

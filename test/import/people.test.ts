import { describeSkippedEntries, planFile, summarizeReading } from '../support/import';
import { TestApp } from '../support/TestApp';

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
  ['a column of numbers', '2', [`${HEADER},User No.`, `${LUIS_ROW},1`, `${ANA_ROW},2`]],
  ['a column with blanks', '', [`${HEADER},Quem`, `${LUIS_ROW},Luis`, `${ANA_ROW},`]],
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

it("pairs a systolic row with the same person's diastolic row", async () => {
  const rows = ['A,Sys,142', 'B,Sys,118', 'A,Dia,88', 'B,Dia,76'].map(row => `2026-12-14,${row}`);

  const plan = await planFile(app, ['Date,User,Type,Value', ...rows], { person: 'name:B' });

  expect(plan.readings.map(summarizeReading)).toEqual(['2026-12-14 12:00 bp 118/76']);
});

it.each([
  ['one user above a totals row', [`${HEADER},User`, `${ANA_ROW},Ana`, 'Average,118/76,70,']],
  ['two devices', [`${HEADER},Device name`, `${ANA_ROW},M3`, `${ANA_ROW},M7`]],
  ['two arms', ['Date,Left arm,Right arm', '2026-12-14,142/88,138/86']],
  ['repeated measurements', ['Date,First reading,2nd reading', '2026-12-14,142/88,138/86']],
  ['a title for each month', ['November', HEADER, ANA_ROW, '', 'December', HEADER, ANA_ROW]],
  ['names of kinds', ['Date,Name,Value', '2026-12-14,SpO2,97', '2026-12-14,Pulse,66']],
])('asks nothing about %s', async (_, lines) => {
  expect((await planFile(app, lines)).blocker).toBeNull();
});

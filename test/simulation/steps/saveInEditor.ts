import fc from 'fast-check';
import isEmpty from 'lodash/isEmpty';

import { saveMedicine, submitMedicine } from '../../../src/commands/medicines/saveMedicine';
import type { DoseEvent } from '../../../src/features/doses/doseEvent';
import { planMedicineSave } from '../../../src/features/doses/saving/medicineSave';
import {
  NO_CHOICES,
  type SaveChoices,
  type SavePlan,
} from '../../../src/features/doses/saving/savePlan';
import {
  type EditorTarget,
  readEditorSource,
} from '../../../src/features/medicines/editor/editorSource';
import type { SavedMedicine } from '../../../src/features/medicines/editor/editorValues';
import { parseEditorValues } from '../../../src/features/medicines/editor/parseEditorValues';
import type { MedicineDraft } from '../../../src/features/medicines/medicine';
import { clampDate } from '../../../src/shared/time/localDate';
import { buildLocalization } from '../../builders/buildLocalization';
import type { TestApp } from '../../support/TestApp';
import { addDays } from '../model/calendar';
import type { Simulation } from '../Simulation';
import { applyEdits, type FieldEdit } from './fieldEdits';

const localization = buildLocalization();

/** What the user would answer to each question of the change sheet. */
interface SheetAnswers {
  /** Days from today. `null` keeps the preselected start. */
  startOffset: number | null;
  pausedDayCount: number | null;
  firstDose: 'first' | 'following';
  resumeOptionIndex: number;
}

export const sheetAnswersArbitrary: fc.Arbitrary<SheetAnswers> = fc.record({
  startOffset: fc.oneof(
    { weight: 6, arbitrary: fc.constant(null) },
    { weight: 2, arbitrary: fc.constantFrom(0, 1) },
    { weight: 2, arbitrary: fc.constantFrom(-4, -1, 2, 4, 7, 20) },
  ),
  pausedDayCount: fc.option(fc.integer({ min: 1, max: 10 }), { freq: 2 }),
  firstDose: fc.constantFrom('first', 'following'),
  resumeOptionIndex: fc.nat(1),
});

/** Everything that the user entered and was shown in one save. */
export interface Save {
  /** As the editor opened it; `null` for a new medicine. */
  saved: SavedMedicine | null;
  draft: MedicineDraft;
  choices: SaveChoices;
  sheet: SavePlan;
  previousEvents: DoseEvent[];
}

/** Uses only the controls that the sheet shows, from top to bottom. */
function fillInSheet({ database, time }: TestApp, draft: MedicineDraft, answers: SheetAnswers) {
  let choices = NO_CHOICES;
  let sheet = planMedicineSave(database, draft, choices, time);
  function applyChoice(choice: Partial<SaveChoices>): void {
    choices = { ...choices, ...choice };
    sheet = planMedicineSave(database, draft, choices, time);
  }

  if (sheet.kind !== 'immediate' && sheet.dateBounds && answers.startOffset !== null) {
    const { minimumDate, maximumDate } = sheet.dateBounds;
    const localDate = clampDate(addDays(time.today, answers.startOffset), minimumDate, maximumDate);
    applyChoice({ start: localDate === time.today ? 'now' : { localDate } });
  }
  if (sheet.kind === 'pause' && answers.pausedDayCount !== null) {
    applyChoice({ resumeDate: addDays(sheet.startDate ?? time.today, answers.pausedDayCount) });
  }
  if (sheet.resumeOptions) {
    applyChoice({ resumeOptionIndex: answers.resumeOptionIndex % sheet.resumeOptions.length });
  }
  if (sheet.firstDoseQuestion) {
    applyChoice({ firstDose: answers.firstDose });
  }
  return { choices, sheet };
}

/** Returns `null` if the editor refuses the edits, in which case the user discards them. */
export async function saveInEditor(
  simulation: Simulation,
  target: EditorTarget | null,
  { name, edits, answers }: { name: string; edits: FieldEdit[]; answers: SheetAnswers },
): Promise<Save | null> {
  const { app } = simulation;
  const { saved, initialValues } = readEditorSource(app.database, app.time, target);
  const values = applyEdits({ ...initialValues, name }, edits, simulation.clock);
  const { draft, errors } = parseEditorValues(values, saved, app.time.today, localization);
  if (!isEmpty(errors)) {
    simulation.log.push(`  ${name}: invalid ${Object.keys(errors)}`);
    return null;
  }

  const previousEvents = simulation.listEvents();
  // "Plan a change" preselects tomorrow.
  const defaultOffset = target?.plansChange && values.startDate === null ? 1 : null;
  const startOffset = answers.startOffset ?? defaultOffset;
  const { choices, sheet } = fillInSheet(app, draft, { ...answers, startOffset });
  simulation.log.push(`  ${name}: ${sheet.kind} ${JSON.stringify(choices)}`);
  if ((await submitMedicine(app.context, draft)) === 'needsConfirmation') {
    await saveMedicine(app.context, draft, choices);
  }
  return { saved, draft, choices, sheet, previousEvents };
}

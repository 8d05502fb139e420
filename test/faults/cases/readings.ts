import {
  deleteUserKind,
  saveTargetRanges,
  saveUserKind,
  setKindEnabled,
} from '../../../src/commands/readings/changeReadingKinds';
import {
  deleteReadingReminder,
  saveReadingReminder,
} from '../../../src/commands/readings/changeReadingReminders';
import { deleteReading, undoDeleteReading } from '../../../src/commands/readings/deleteReading';
import { saveReading } from '../../../src/commands/readings/saveReading';
import { buildReading, buildReadingReminder } from '../../builders/buildReading';
import { STORED_READING } from '../fixture';
import type { CommandCase } from '../runCase';

const SYMPTOM = { id: 'headache', type: 'symptom', name: 'Headache', unit: '' };

export const READING_CASES: CommandCase[] = [
  { command: saveReading, arrange: () => [buildReading({ kindId: 'weight' })] },
  { command: setKindEnabled, arrange: () => ['temperature', true] },
  { command: saveUserKind, arrange: () => [SYMPTOM] },
  {
    command: deleteUserKind,
    async arrange(app) {
      await saveUserKind(app.context, SYMPTOM);
      return [SYMPTOM.id];
    },
  },
  {
    command: saveTargetRanges,
    arrange: () => ['inr', [{ valueColumn: 'value1', context: null, minValue: 2, maxValue: 3 }]],
  },
  { command: saveReadingReminder, arrange: () => [buildReadingReminder()] },
  {
    command: deleteReadingReminder,
    async arrange(app) {
      await saveReadingReminder(app.context, buildReadingReminder({ id: 'a' }));
      return ['a'];
    },
  },
  { command: deleteReading, arrange: () => [STORED_READING.id] },
  { command: undoDeleteReading, arrange: () => [buildReading({ kindId: 'sleep' })] },
];

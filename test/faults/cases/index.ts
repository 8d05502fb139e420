import { DOSE_CASES } from './doses';
import { FILE_CASES } from './files';
import { LOCK_CASES } from './lock';
import { MEDICINE_CASES } from './medicines';
import { PROCESS_CASES } from './processes';
import { READING_CASES } from './readings';
import { SETTINGS_CASES } from './settings';

export const COMMAND_CASES = [
  ...DOSE_CASES,
  ...FILE_CASES,
  ...LOCK_CASES,
  ...MEDICINE_CASES,
  ...PROCESS_CASES,
  ...READING_CASES,
  ...SETTINGS_CASES,
];

import compact from 'lodash/compact';

import type { Localization } from '../../../shared/i18n/localization';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import { findProfile, type Profile } from '../../profile/profileRepository';
import type { Paragraphs } from './textBlock';

export type Patient = Pick<Profile, 'name' | 'birthDate' | 'allergies'>;

export function readPatient(database: Database): Patient {
  return findProfile(database) ?? { name: '', birthDate: null, allergies: '' };
}

export function describeBirthDate({ birthDate }: Patient, { t, formatter }: Localization): string {
  return birthDate === null
    ? ''
    : t('report:birthDate', { date: formatter.formatDate(birthDate, 'medium') });
}

/** The name and the birth date in one line, for the header of a page. */
export function formatPatientIdentity(patient: Patient, localization: Localization): string {
  return compact([patient.name, describeBirthDate(patient, localization)]).join(' · ');
}

/** The title of a document. Empty `allergies` are omitted, since they are unknown and not absent. */
export function describePatient(patient: Patient, localization: Localization): Paragraphs {
  const { name, allergies } = patient;
  return [
    { text: name, style: 'title' },
    { text: describeBirthDate(patient, localization) },
    allergies !== '' && {
      text: localization.t('report:allergies', { allergies }),
      style: 'strong',
    },
  ];
}

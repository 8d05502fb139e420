import Joi from 'joi';

import { findTimeZoneName } from '../src/shared/time/timeZone';
import type { DeviceOptions } from '../test/fakes/DeviceState';
import { SCENARIO_NAMES, type ScenarioName } from './scenarios/seedScenario';

/** The preview's URL parameters. `scenario` starts a new device; the others also alter a stored one. */
export interface LaunchOptions extends Omit<DeviceOptions, 'notificationPermission'> {
  scenario?: ScenarioName;
  textScale?: number;
}

export function validateTimeZone(timeZone: string): string {
  if (findTimeZoneName(timeZone) === undefined) {
    throw new RangeError(`timeZone must be an IANA zone name, received ${timeZone}`);
  }
  return timeZone;
}

const launchOptionsSchema = Joi.object<LaunchOptions>({
  scenario: Joi.string().valid(...SCENARIO_NAMES),
  // A query string decodes the `+` of a UTC offset as a space.
  now: Joi.string().replace(' ', '+'),
  timeZone: Joi.string().custom(validateTimeZone),
  locale: Joi.string().custom((localeTag: string) => new Intl.Locale(localeTag).toString()),
  colorScheme: Joi.string().valid('light', 'dark'),
  platform: Joi.string().valid('ios', 'android'),
  textScale: Joi.number().min(0.5).max(4),
}).with('platform', 'scenario');

export function parseLaunchOptions(queryString: string): LaunchOptions {
  const parameters = Object.fromEntries(new URLSearchParams(queryString));
  const result = launchOptionsSchema.validate(parameters, { stripUnknown: true });
  if (result.error) {
    throw new RangeError(`Invalid URL parameter: ${result.error.message}`);
  }
  return result.value;
}

/** Reloads the page, which is a cold start of the app. */
export function restartPreview(options: LaunchOptions = {}): void {
  const parameters = Object.entries(options).map(([name, value]) => [name, String(value)]);
  window.history.replaceState(null, '', `?${new URLSearchParams(parameters).toString()}`);
  window.location.reload();
}

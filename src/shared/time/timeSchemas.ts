import Joi from 'joi';

import { addDays } from './localDate';

export const localDateSchema = Joi.string()
  .pattern(/^\d{4}-\d\d-\d\d$/)
  // Date.parse rolls a date such as 02-30 over into the next month.
  .custom((date: string, helpers) =>
    addDays(date, 0) === date ? date : helpers.error('any.invalid'),
  );

export const localTimeSchema = Joi.string().pattern(/^([01]\d|2[0-3]):[0-5]\d$/);

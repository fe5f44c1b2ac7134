import { indexRules } from '../rules';
import { AMENDMENT_RULES } from './amendments';
import { DATE_RULES } from './dates';
import { NUMBER_RULES } from './numbers';
import { PEOPLE_AND_SERVICE_RULES } from './people';
import { RELATIVE_DATE_RULES } from './relative-dates';
import { TIME_RULES } from './times';

/** One grammar for every language. A form that a language lacks has no words in its table. */
export const GRAMMAR = indexRules([
  ...NUMBER_RULES,
  ...TIME_RULES,
  ...DATE_RULES,
  ...RELATIVE_DATE_RULES,
  ...AMENDMENT_RULES,
  ...PEOPLE_AND_SERVICE_RULES,
]);

import type { HoursFault } from './hours';

export type RefusalCode =
  | HoursFault
  | 'required'
  | 'tooLong'
  | 'nameTaken'
  | 'invalid'
  | 'badPrice'
  | 'badDuration'
  | 'badProcessing'
  | 'badCleanup'
  | 'badPhone'
  | 'badRate'
  | 'badDate'
  | 'overADay'
  | 'tooManyServices'
  | 'repeatTooFar'
  | 'lastBarber'
  | 'chooseClient'
  | 'missing'
  | 'undoExpired'
  | 'clientsLimit'
  | 'servicesLimit'
  | 'barbersLimit';

/** A rule said no. Screens turn the code into a sentence. */
export class Refusal extends Error {
  constructor(readonly code: RefusalCode) {
    super(code);
  }
}

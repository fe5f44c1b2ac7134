import type { Region } from '../domain/model';

export type SpeechFault =
  /** This phone cannot be relied on to recognise the language without a server. */
  'unavailable' | 'needsDownload' | 'denied' | 'silence' | 'microphone' | 'interrupted' | 'failed';

export type Tongue = Pick<Region, 'language' | 'country'>;

/** Recognition on the phone itself. No sound ever goes to a server. */
export interface Speech {
  /**
   * Asks for permission, then listens until the speaker pauses or `stop` fires. `onWords` gets all
   * that has been heard so far, as alternatives with the likeliest first. Never rejects.
   */
  listen(
    tongue: Tongue,
    onWords: (alternatives: string[]) => void,
    stop: AbortSignal,
  ): Promise<SpeechFault | null>;
  /** Asks the phone to fetch the language. False if it would not. */
  download(tongue: Tongue): Promise<boolean>;
}

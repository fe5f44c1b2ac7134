import { create } from 'zustand';
import type { Speech, SpeechFault } from '../../src/ports/speech';

interface Microphone {
  /** What the next listening comes to. Null hears the script. */
  fault: SpeechFault | null;
  /** One alternative a line, the likeliest first. */
  script: string;
}

// A browser's own recogniser may send sound to a server, so it starts as a phone without one.
export const useMicrophone = create<Microphone>(() => ({
  fault: 'unavailable',
  script: 'Pedro tomorrow at 10 cut',
}));

const WORD_MS = 350;

const nextWord = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, WORD_MS));

export const speech: Speech = {
  async listen(_, onWords, stop) {
    const { fault, script } = useMicrophone.getState();
    const alternatives = script.split('\n').filter((line) => line.trim());
    if (fault || !alternatives[0]) return fault ?? 'silence';

    const words = alternatives[0].split(' ');
    for (let count = 0; count <= words.length; count++) {
      if (count > 0) onWords([words.slice(0, count).join(' ')]);
      await nextWord();
      if (stop.aborted) return null;
    }
    onWords(alternatives);
    return null;
  },

  async download() {
    useMicrophone.setState({ fault: null });
    return true;
  },
};

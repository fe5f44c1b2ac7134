import { useCallback, useEffect, useRef, useState } from 'react';
import type { SpeechFault } from '../../ports/speech';
import { usePorts } from '../shared/ports';
import { useShop } from '../shared/shop';

interface State {
  /** The recogniser's alternatives, or the one text that was typed. */
  texts: string[];
  typing: boolean;
  listening: boolean;
  fault: SpeechFault | null;
}

export interface Dictation extends State {
  listen(): void;
  stop(): void;
  type(text: string): void;
}

/** The words of a booking, from the microphone, which opens at once, or from the keyboard. */
export function useDictation(): Dictation {
  const { speech } = usePorts();
  const { language, country } = useShop().settings;
  const [state, setState] = useState<State>({
    texts: [],
    typing: false,
    listening: true,
    fault: null,
  });
  const session = useRef<AbortController>(null);
  const stop = useCallback(() => session.current?.abort(), []);

  const listen = useCallback(() => {
    session.current = new AbortController();
    // The old words stay until new ones come, so a failed try loses nothing.
    setState((old) => ({ ...old, typing: false, listening: true, fault: null }));
    const onWords = (texts: string[]): void =>
      setState((old) => (old.typing ? old : { ...old, texts }));
    void speech
      .listen({ language, country }, onWords, session.current.signal)
      .then((fault) =>
        setState((old) =>
          old.typing
            ? { ...old, listening: false }
            : { ...old, listening: false, fault, typing: fault !== null || old.texts.length === 0 },
        ),
      );
  }, [speech, language, country]);

  useEffect(() => {
    listen();
    return stop;
  }, [listen, stop]);

  function type(text: string): void {
    setState((old) => ({ ...old, texts: [text], typing: true }));
    stop();
  }

  return { ...state, listen, stop, type };
}

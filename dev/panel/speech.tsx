export function SpeechPanel(): null {
  return null;
}

export function ContactsPanel(): null {
  return null;
}

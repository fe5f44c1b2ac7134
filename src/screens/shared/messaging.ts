import { router } from 'expo-router';
import { markSent, queueMessages } from '../../book/outbox';
import { listTemplates } from '../../book/templates';
import { chatLink } from '../../domain/chat-links';
import type { Booking, ClientSummary, Template } from '../../domain/model';
import { applies, type MessageKind } from '../../domain/outbox';
import { wallAt } from '../../domain/zone';
import { writeMessage, type Subject } from '../../i18n/message';
import { messageText } from '../../i18n/text/messages';
import { useText } from '../../i18n/use-text';
import { confirm } from '../../ui/ask';
import { showToast, type ToastAction } from '../../ui/toast';
import { useRead } from './book';
import { askForPhone } from './phone-prompt';
import { usePorts } from './ports';
import { useFormat, useShop } from './shop';
import { useWrite } from './write';

/** Waits for a call to the `links` port, and tells the owner if it fails. True if it did not. */
export function useHandOver(): (call: Promise<void>) => Promise<boolean> {
  const t = useText(messageText);
  return async (call) => {
    try {
      await call;
      return true;
    } catch {
      showToast({ text: t('phoneRefused'), failed: true });
      return false;
    }
  };
}

/** Opens a chat with any E.164 number. With no number or no messaging app, the share sheet opens instead. */
export function useOpenChat(): (
  phone: string | null,
  text: string,
) => Promise<'chat' | 'shareSheet' | 'nothing'> {
  const t = useText(messageText);
  const handOver = useHandOver();
  const { links } = usePorts();
  const app = useShop().settings.messagingApp;
  return async (phone, text) => {
    if (phone !== null && (await links.open(chatLink({ app, phone, text })))) return 'chat';
    if (text !== '') return (await handOver(links.share(text))) ? 'shareSheet' : 'nothing';
    const change = { label: t('change'), onPress: () => router.navigate('/settings/templates') };
    showToast({ text: t('appMissing', { app: t(app) }), failed: true, actions: [change] });
    return 'nothing';
  };
}

/** Opens the client's chat, asking for a missing number. Resolves to true if the message went on its way. */
export function useMessageClient(): (client: ClientSummary, text?: string) => Promise<boolean> {
  const t = useText(messageText);
  const openChat = useOpenChat();
  const app = useShop().settings.messagingApp;
  return async (client, text = '') => {
    const phone = client.phone ?? (await askForPhone(client));
    const opened = phone && (await openChat(phone, text));
    if (opened !== 'shareSheet') return opened === 'chat';
    // A share sheet closes the same whether or not anything was sent.
    const lines = [t('appMissing', { app: t(app) })];
    return confirm({ title: t('wasSent'), lines, yes: t('yesSent'), no: t('notSent') });
  };
}

/** A null id is the standard reminder. */
export type Wording = Pick<Template, 'name' | 'body'> & { id: string | null };

/** The standard reminder and the owner's own, and which of them is the default. */
export function useWordings(): { all: Wording[]; usual: Wording } | undefined {
  const t = useText(messageText);
  const own = useRead(listTemplates);
  const standard = { id: null, name: t('standard'), body: t('reminder') };
  return own && { all: [standard, ...own], usual: own.find((one) => one.isDefault) ?? standard };
}

export function useWriteMessage(): (body: string, subject: Subject) => string {
  const format = useFormat();
  const { language } = useShop().settings;
  return (body, subject) => writeMessage(body, subject, { language, format });
}

/** Fills the usual template, opens the chat and records that. */
export function useSendReminder(): (booking: Booking) => Promise<void> {
  const write = useWrite();
  const fill = useWriteMessage();
  const wordings = useWordings();
  const messageClient = useMessageClient();
  return async ({ client, ...booking }) => {
    if (!client || !wordings) return;
    const sent = await messageClient(client, fill(wordings.usual.body, { ...booking, client }));
    if (sent) await write(markSent, { kind: 'reminder', id: booking.id });
  };
}

export const openSendQueue = (): void => router.navigate('/send');

/** The offer to tell those clients, if any can be told. The bookings are as they will stand after the change. */
export function useTellClients(): (
  kind: Exclude<MessageKind, 'reminder'>,
  bookings: readonly Booking[],
) => ToastAction | undefined {
  const t = useText(messageText);
  const write = useWrite();
  const { system } = usePorts();
  return (kind, bookings) => {
    const now = wallAt(system.now(), system.zone());
    const ids = bookings.filter((booking) => applies({ kind, booking }, now)).map(({ id }) => id);
    if (ids.length === 0) return undefined;
    return {
      label: t('tellClients', { count: ids.length }),
      onPress: async () => (await write(queueMessages, { kind, ids })) && openSendQueue(),
    };
  };
}

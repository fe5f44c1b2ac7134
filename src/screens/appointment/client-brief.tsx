import type { ReactNode } from 'react';
import { readProfile } from '../../book/habits';
import type { ClientSummary } from '../../domain/model';
import { dayOf, type WallTime } from '../../domain/time';
import { bookingText } from '../../i18n/text/booking';
import { useText } from '../../i18n/use-text';
import { Column, Inline } from '../../ui/layout';
import { Tag } from '../../ui/marks';
import { Hint, Text } from '../../ui/text';
import { useRead } from '../shared/book';
import { useNaming } from '../shared/naming';
import { RatingTag } from '../shared/rating-tag';
import { STATUS_ICONS } from '../shared/status-tag';

/** What a barber wants to know before saying yes: rating, no-shows, last visit and note. */
export function ClientBrief({
  client,
  before = Infinity,
}: {
  client: ClientSummary;
  before?: WallTime;
}): ReactNode {
  const t = useText(bookingText);
  const naming = useNaming();
  const { noShows = 0, lastVisit = null, notes = '' } = useRead(readProfile, client.id) ?? {};
  if (client.deleted) return null;
  return (
    <Column gap="xs">
      <Inline wrap>
        <RatingTag rating={client.rating} />
        {noShows > 0 && (
          <Tag warning icon={STATUS_ICONS.noshow} label={t('noShowCount', { count: noShows })} />
        )}
        {lastVisit !== null && lastVisit < before && (
          <Hint>{t('lastVisit', { date: naming.date(dayOf(lastVisit)) })}</Hint>
        )}
      </Inline>
      {notes !== '' && (
        <Text variant="caption" numberOfLines={4}>
          {notes}
        </Text>
      )}
    </Column>
  );
}

import Crown from 'lucide-react-native/icons/crown';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { Rating } from '../../domain/model';
import { useText } from '../../i18n/use-text';
import { Tag } from '../../ui/marks';

export const RATING_ICONS = { vip: Crown, reliable: ThumbsUp, problematic: TriangleAlert };

export function RatingTag({ rating }: { rating: Rating }): ReactNode {
  const t = useText();
  if (rating === 'none') return null;
  return <Tag label={t(rating)} icon={RATING_ICONS[rating]} warning={rating === 'problematic'} />;
}

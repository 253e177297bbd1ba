import { formatInstant } from '@pg-booking/shared/rules/dates';
import type { Piece, PublicReview } from '@pg-booking/shared/schemas/reviews';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Card, IconButton, Panel, Stars, Text } from '@/components/ui';

const dateLine = ({ createdAt, isEdited }: Pick<PublicReview, 'createdAt' | 'isEdited'>) =>
  `${formatInstant(createdAt, 'MMM YYYY')}${isEdited ? ' · Edited' : ''}`;

interface ReviewCardProps {
  review: PublicReview;
  /** Offers to report or hide each piece that the reader did not write. */
  onFlag?: (piece: Piece) => void;
  isOwnReply?: boolean;
  children?: ReactNode;
}

export function ReviewCard({ review, onFlag, isOwnReply, children }: ReviewCardProps) {
  const { authorName, stay, stars, text, reply, isMine } = review;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={authorName} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={1}>
            {isMine ? `${authorName} (you)` : authorName}
          </Text>
          <Text variant="caption" tone="muted">
            {stay}
          </Text>
        </View>
        {onFlag && !isMine && (
          <IconButton
            onPhoto
            icon="ellipsis-horizontal"
            tone="muted"
            label={`Report or hide ${authorName}’s review`}
            onPress={() => onFlag('review')}
          />
        )}
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <Stars value={stars} />
        <Text variant="small" weight="medium">
          {stars}/5
        </Text>
        <Text variant="small" tone="muted" className="ml-auto">
          {dateLine(review)}
        </Text>
      </View>
      {text ? <Text>{text}</Text> : null}
      {reply && (
        <Panel>
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <Text variant="small" weight="semibold" tone="brand">
                Owner’s reply
              </Text>
              <Text variant="caption" tone="muted">
                {dateLine(reply)}
              </Text>
            </View>
            {onFlag && !isOwnReply && (
              <IconButton
                icon="ellipsis-horizontal"
                tone="muted"
                label={`Report or hide the reply to ${authorName}`}
                onPress={() => onFlag('reply')}
              />
            )}
          </View>
          <Text variant="small">{reply.text}</Text>
        </Panel>
      )}
      {children}
    </Card>
  );
}

import { formatInstant } from '@pg-booking/shared/rules/dates';
import type { InboxItem, PublicReview } from '@pg-booking/shared/schemas/reviews';
import { useState } from 'react';
import { View } from 'react-native';
import { ReplySheet } from '@/components/reviews/ReplySheet';
import { ReviewCard } from '@/components/reviews/ReviewCard';
import { useFlagSheet } from '@/components/reviews/useFlagSheet';
import { Avatar, Button, Card, EmptyState, Notice, PagedList, Screen, Text } from '@/components/ui';
import { useOwnerInboxInfiniteQuery } from '@/store/reviewsApi';

function FeedbackCard({ authorName, text, createdAt }: Pick<InboxItem, 'authorName' | 'text' | 'createdAt'>) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={authorName} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={1}>
            {authorName}
          </Text>
          <Text variant="caption" tone="muted">
            {formatInstant(createdAt)}
          </Text>
        </View>
      </View>
      <Text>{text}</Text>
    </Card>
  );
}

export function OwnerInboxScreen() {
  const inbox = useOwnerInboxInfiniteQuery();
  const { flag, flagSheet } = useFlagSheet({ canMute: false });
  const [answered, setAnswered] = useState<PublicReview>();

  const renderItem = (item: InboxItem) => (
    <View className="gap-2">
      <Text variant="small" weight="medium" tone="muted">
        {item.pgName} · {item.kind === 'review' ? 'Public review' : 'Private feedback'}
      </Text>
      {item.kind === 'feedback' ? (
        <FeedbackCard {...item} />
      ) : (
        <ReviewCard review={item} isOwnReply onFlag={(piece) => flag(item.id, piece)}>
          {item.replyHiddenReason !== null && (
            <Notice tone="caution" title="The operator hid your reply" message={item.replyHiddenReason} />
          )}
          <Button
            small
            variant="outline"
            label={item.reply ? 'Edit reply' : 'Reply'}
            accessibilityLabel={`${item.reply ? 'Edit reply' : 'Reply'} to ${item.authorName}`}
            onPress={() => setAnswered(item)}
          />
        </ReviewCard>
      )}
    </View>
  );

  return (
    <Screen title="Reviews and feedback" subtitle="Across all your PGs" scroll={false}>
      <PagedList
        query={inbox}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title="Nothing here yet"
            message="Residents’ reviews and messages to you will appear here."
          />
        }
      />
      {flagSheet}
      {answered && <ReplySheet review={answered} onClose={() => setAnswered(undefined)} />}
    </Screen>
  );
}

import { canMove } from '@pg-booking/shared/rules/status';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Body, Button, ListRow, Section } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { DuesPanel } from '../DuesPanel';
import { ReviewPrompt } from '../ReviewPrompt';
import { CancelRequest } from './CancelRequest';
import { ContactRow } from './ContactRow';
import { GivenNotice } from './GivenNotice';
import { NoticeSheet } from './NoticeSheet';
import { OtherRequests } from './OtherRequests';
import { RoomAndWarden } from './RoomAndWarden';
import { StatusNote } from './StatusNote';
import { StayHeading } from './StayHeading';
import { StayTerms } from './StayTerms';
import type { StayPageProps } from './stayProps';

export function SeekerStay({ booking, onRefresh }: StayPageProps) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [isGivingNotice, setGivingNotice] = useState(false);
  const { pg, status, type, leavingOn } = booking;
  const isResident = status === 'Confirmed' && type === 'month';

  return (
    <>
      <Body onRefresh={onRefresh}>
        <StayHeading booking={booking} title={pg.name} subtitle={pg.address} />
        <StatusNote booking={booking} />
        <OtherRequests requests={booking.otherRequests} />
        <GivenNotice booking={booking} />
        <ReviewPrompt booking={booking} />
        <View>
          <RoomAndWarden booking={booking} />
          <ContactRow
            icon="home-outline"
            title="Owner"
            caption={status === 'Confirmed' ? 'Call if plans change' : undefined}
            who="owner"
            phone={pg.phone}
            isSample={pg.isSample}
          />
        </View>
        <DuesPanel booking={booking} />
        <StayTerms booking={booking} />
        <Section title="The PG">
          <View>
            <ListRow
              icon="home-outline"
              title="View the PG"
              subtitle={pg.locality}
              onPress={() => navigation.navigate('PgDetail', { id: pg.id })}
            />
            <ListRow
              icon="chatbubble-outline"
              title="Send feedback"
              subtitle="Privately, to the owner"
              onPress={() => navigation.navigate('Feedback', { pgId: pg.id })}
            />
          </View>
          {isResident && !leavingOn && (
            <Button
              variant="outline"
              icon="exit-outline"
              label="Give notice"
              disabled={isOffline}
              onPress={() => setGivingNotice(true)}
            />
          )}
        </Section>
      </Body>
      {canMove('cancel', status, 'seeker') && <CancelRequest booking={booking} />}
      {isGivingNotice && <NoticeSheet booking={booking} onClose={() => setGivingNotice(false)} />}
    </>
  );
}

import { canMove } from '@pg-booking/shared/rules/status';
import { guestLabel } from '@pg-booking/shared/rules/stayText';
import { useState } from 'react';
import { View } from 'react-native';
import { DuesPanel } from '@/components/booking/DuesPanel';
import { ContactRow } from '@/components/booking/stay/ContactRow';
import { RoomAndWarden } from '@/components/booking/stay/RoomAndWarden';
import type { StayPageProps } from '@/components/booking/stay/SeekerStay';
import { StatusNote } from '@/components/booking/stay/StatusNote';
import { StayHeading } from '@/components/booking/stay/StayHeading';
import { bedsLine, priceOf } from '@/components/booking/stay/stayLines';
import { StayTerms } from '@/components/booking/stay/StayTerms';
import { Body, Button, Footer, Section, Sheet, Text } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { MoveForm } from '../beds/MoveForm';
import { ApproveSheet } from './ApproveSheet';
import { EndStaySheet } from './EndStaySheet';
import { PlannedEnd } from './PlannedEnd';
import { RejectSheet } from './RejectSheet';
import { ResidentSheet } from './ResidentSheet';

export function OwnerStay({ booking, onRefresh }: StayPageProps) {
  const isOffline = useIsOffline();
  const [opened, setOpened] = useState<'approve' | 'reject' | 'move' | 'end' | 'details'>();
  const sheet = (name: typeof opened) => ({
    booking,
    open: opened === name,
    onClose: () => setOpened(undefined),
  });
  const { pg, status, type, guestPhone, checkInPassed } = booking;
  const canEnd = canMove('endStay', status, 'owner');

  return (
    <>
      <Body onRefresh={onRefresh}>
        <StayHeading booking={booking} title={guestLabel(booking)} subtitle={pg.name} />
        <StatusNote booking={booking} />
        {canEnd && type === 'month' && <PlannedEnd booking={booking} />}
        <View>
          {guestPhone ? (
            <ContactRow
              icon="person-outline"
              title="Guest"
              who="guest"
              phone={guestPhone}
              isSample={pg.isSample}
            />
          ) : null}
          <RoomAndWarden booking={booking} />
        </View>
        <DuesPanel booking={booking} />
        <StayTerms booking={booking} />
        {canEnd && (
          <Section title="Change this stay">
            {!booking.userId && (
              <Button
                variant="outline"
                icon="create-outline"
                label="Edit name or number"
                disabled={isOffline}
                onPress={() => setOpened('details')}
              />
            )}
            <Button
              variant="outline"
              icon="swap-horizontal-outline"
              label="Move to another room"
              disabled={isOffline}
              onPress={() => setOpened('move')}
            />
            <Button
              variant="outline"
              icon="exit-outline"
              label="Complete stay"
              disabled={isOffline}
              onPress={() => setOpened('end')}
            />
          </Section>
        )}
      </Body>
      {canMove('approve', status, 'owner') && (
        <Footer>
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text variant="small" tone="muted" className="shrink">
              {bedsLine(booking)}
            </Text>
            <Text weight="semibold" tone="brand" className="shrink">
              {priceOf(booking)}
            </Text>
          </View>
          <View className="flex-row flex-wrap gap-3">
            <Button
              className="grow"
              variant="outline"
              label="Reject"
              disabled={isOffline}
              onPress={() => setOpened('reject')}
            />
            <Button
              className="grow"
              label="Approve"
              disabled={isOffline || checkInPassed}
              onPress={() => setOpened('approve')}
            />
          </View>
        </Footer>
      )}
      {/* Always mounted, so that a sheet can still explain a refusal after the status has changed under it. */}
      <ApproveSheet {...sheet('approve')} />
      <RejectSheet {...sheet('reject')} />
      <Sheet {...sheet('move')} title="Move to another room">
        <MoveForm bookingId={booking.id} onDone={() => setOpened(undefined)} />
      </Sheet>
      {opened === 'details' && <ResidentSheet {...sheet('details')} />}
      <EndStaySheet key={booking.checkIn} {...sheet('end')} />
    </>
  );
}

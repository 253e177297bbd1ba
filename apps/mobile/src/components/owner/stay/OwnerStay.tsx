import { canMove } from '@pg-booking/shared/rules/status';
import { guestLabel } from '@pg-booking/shared/rules/stayText';
import { useState } from 'react';
import { View } from 'react-native';
import { DuesPanel } from '@/components/booking/DuesPanel';
import { ContactRow } from '@/components/booking/stay/ContactRow';
import { RoomAndWarden } from '@/components/booking/stay/RoomAndWarden';
import type { StayPageProps } from '@/components/booking/stay/stayProps';
import { StatusNote } from '@/components/booking/stay/StatusNote';
import { StayHeading } from '@/components/booking/stay/StayHeading';
import { bedsLine, priceOf } from '@/components/booking/stay/stayLines';
import { StayTerms } from '@/components/booking/stay/StayTerms';
import { BAR_TEXT_SCALE, Body, Button, Footer, Section, Text } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { MoveSheet } from '../beds/MoveSheet';
import { ApproveSheet } from './ApproveSheet';
import { EndStaySheet } from './EndStaySheet';
import { PlannedEnd } from './PlannedEnd';
import { RejectSheet } from './RejectSheet';
import { ResidentSheet } from './ResidentSheet';

const SHEETS = {
  approve: ApproveSheet,
  reject: RejectSheet,
  details: ResidentSheet,
  move: MoveSheet,
  end: EndStaySheet,
};

export function OwnerStay({ booking, onRefresh }: StayPageProps) {
  const isOffline = useIsOffline();
  const [opened, setOpened] = useState<keyof typeof SHEETS>();
  const OpenSheet = opened && SHEETS[opened];
  const opens = (sheet: typeof opened) => ({ disabled: isOffline, onPress: () => setOpened(sheet) });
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
                {...opens('details')}
              />
            )}
            <Button
              variant="outline"
              icon="swap-horizontal-outline"
              label="Move to another room"
              {...opens('move')}
            />
            <Button variant="outline" icon="exit-outline" label="Complete stay" {...opens('end')} />
          </Section>
        )}
      </Body>
      {canMove('approve', status, 'owner') && (
        <Footer>
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text variant="small" tone="muted" className="shrink" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {bedsLine(booking)}
            </Text>
            <Text weight="semibold" tone="brand" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {priceOf(booking)}
            </Text>
          </View>
          <View className="flex-row flex-wrap gap-3">
            <Button className="grow" variant="outline" label="Reject" {...opens('reject')} />
            <Button
              className="grow"
              label="Approve"
              disabled={isOffline || checkInPassed}
              onPress={() => setOpened('approve')}
            />
          </View>
        </Footer>
      )}
      {OpenSheet && <OpenSheet booking={booking} onClose={() => setOpened(undefined)} />}
    </>
  );
}

import { formatDay } from '@pg-booking/shared/rules/dates';
import { Decision } from '../components/Decision';
import { Heading } from '../components/Heading';
import { Paged } from '../components/Loaded';
import { phoneText } from '../components/owners';
import { Table } from '../components/Table';
import { api } from '../store/api';

export function NoticesPage() {
  const query = api.useNoticesInfiniteQuery();
  const [endStay] = api.useEndOnNoticeMutation();
  return (
    <>
      <Heading title="Notices" subtitle="Residents whose notice to leave their owner has not accepted." />
      <Paged query={query} empty="No resident has raised a notice.">
        {(notices) => (
          <Table
            items={notices}
            columns={{
              Resident: ({ guestName }) => guestName,
              PG: ({ pgName }) => pgName,
              Owner: ({ ownerName, ownerPhone }) => (
                <>
                  {ownerName}
                  <p className="note">{phoneText(ownerPhone)}</p>
                </>
              ),
              'Leaving on': ({ leavingOn }) => leavingOn && formatDay(leavingOn),
              Decision: ({ id }) => (
                <Decision
                  label="End the stay"
                  effect="The stay ends on the leaving date, rent stops and the bed is freed. Both sides are told."
                  onDecide={() => endStay({ params: { id }, body: {} })}
                />
              ),
            }}
          />
        )}
      </Paged>
    </>
  );
}

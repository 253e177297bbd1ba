import { Heading } from '../components/Heading';
import { Paged } from '../components/Loaded';
import { OWNER_COLUMNS } from '../components/owners';
import { Table } from '../components/Table';
import { When } from '../components/When';
import { api } from '../store/api';

export function QueuePage() {
  const query = api.useQueueInfiniteQuery();
  return (
    <>
      <Heading title="Queue" subtitle="Owners and addresses that wait for a check, oldest first." />
      <Paged query={query} empty="Nobody is waiting. New owners and changed addresses appear here.">
        {(owners) => (
          <Table
            items={owners}
            columns={{
              ...OWNER_COLUMNS,
              'To check': ({ status }) => (status === 'verified' ? 'A PG’s address' : 'ID and address'),
              'Waiting since': ({ waitingSince }) => <When instant={waitingSince} />,
            }}
          />
        )}
      </Paged>
    </>
  );
}

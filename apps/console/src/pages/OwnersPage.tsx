import { useSearchParams } from 'react-router';
import { Button } from '../components/Button';
import { Heading } from '../components/Heading';
import { Paged } from '../components/Loaded';
import { OWNER_COLUMNS } from '../components/owners';
import { Table } from '../components/Table';
import { When } from '../components/When';
import { api } from '../store/api';

export function OwnersPage() {
  // In the address, so that Back from an owner returns to the same results.
  const [params, setParams] = useSearchParams();
  const q = params.get('q') ?? '';
  const query = api.useOwnersInfiniteQuery({ query: { q } });
  return (
    <>
      <Heading title="Owners" subtitle="Find an owner by their own or a PG’s name or phone.">
        <form role="search" action={(form) => setParams({ q: String(form.get('q')) })} className="flex gap-3">
          <input
            type="search"
            aria-label="Name or phone"
            placeholder="Name or phone"
            maxLength={100}
            key={q}
            name="q"
            defaultValue={q}
            className="field"
          />
          <Button type="submit" variant="primary">
            Search
          </Button>
        </form>
      </Heading>
      <Paged
        query={query}
        empty={q ? 'No owner matches. Try part of the name or number.' : 'No owner has signed up yet.'}
      >
        {(owners) => (
          <Table
            items={owners}
            columns={{
              ...OWNER_COLUMNS,
              Joined: ({ joinedAt }) => <When instant={joinedAt} format="D MMM YYYY" />,
            }}
          />
        )}
      </Paged>
    </>
  );
}

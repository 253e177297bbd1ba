import { formatInstant } from '@pg-booking/shared/rules/dates';
import { useState } from 'react';
import { Button } from '../components/Button';
import { Heading } from '../components/Heading';
import { Paged } from '../components/Loaded';
import { OWNER_COLUMNS } from '../components/owners';
import { Table } from '../components/Table';
import { api } from '../store/api';

export function OwnersPage() {
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState('');
  const query = api.useOwnersInfiniteQuery({ query: { q } });
  return (
    <>
      <Heading title="Owners" subtitle="Find an owner by their own or a PG’s name or phone.">
        <form role="search" action={() => setQ(typed)} className="flex gap-3">
          <input
            type="search"
            aria-label="Name or phone"
            placeholder="Name or phone"
            maxLength={100}
            value={typed}
            onChange={(event) => setTyped(event.target.value)}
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
            columns={{ ...OWNER_COLUMNS, Joined: ({ joinedAt }) => formatInstant(joinedAt, 'D MMM YYYY') }}
          />
        )}
      </Paged>
    </>
  );
}

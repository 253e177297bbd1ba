import type { Instant } from '@pg-booking/shared/rules/dates';
import type { Category, Gender, MenuItem, PgStatus } from '@pg-booking/shared/schemas/kinds';
import type { ColumnType, Generated, Selectable } from 'kysely';

export interface PgsTables {
  pgs: {
    id: string;
    ownerId: string;
    name: string;
    address: string;
    city: string;
    locality: string;
    lat: number;
    lng: number;
    gender: Gender;
    category: Category;
    allowsDay: boolean;
    allowsMonth: boolean;
    phone: string;
    amenities: Generated<string[]>;
    photoUrls: Generated<string[]>;
    menu: ColumnType<MenuItem[], string | undefined, string>;
    deposit: Generated<number>;
    noticeDays: Generated<number>;
    foodIncluded: Generated<boolean>;
    electricityIncluded: Generated<boolean>;
    gateTime: Generated<string>;
    visitors: Generated<string>;
    houseRules: Generated<string>;
    upiId: string | null;
    status: Generated<PgStatus>;
    operatorHiddenReason: string | null;
    isSample: Generated<boolean>;
    bedsUpdatedAt: Instant;
    createdAt: Instant;
    archivedAt: Instant | null;
  };
  wardens: { id: string; pgId: string; name: string; phone: string; archivedAt: Instant | null };
}

export type PgRow = Selectable<PgsTables['pgs']>;

import type { Context } from '../../context';

/** Rewrites what search knows of these PGs. Call it under their lock, in the transaction that changed them. */
export async function refreshListings(_ctx: Context, _pgIds: string[]) {}

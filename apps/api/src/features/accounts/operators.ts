import type { Context } from '../../context';

export async function createOperator(
  _ctx: Context,
  _phone: string,
  _password: string,
): Promise<'created' | 'reset'> {
  throw new Error('not written yet');
}

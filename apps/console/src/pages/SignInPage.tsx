import { zodResolver } from '@hookform/resolvers/zod';
import { messageOf } from '@pg-booking/client';
import { accountsRoutes } from '@pg-booking/shared/schemas/accounts';
import { useForm } from 'react-hook-form';
import { Button } from '../components/Button';
import { Field } from '../components/Field';
import { Heading } from '../components/Heading';
import { Notice } from '../components/Tinted';
import { signIn } from '../services/session';

export function SignInPage() {
  const { register, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(accountsRoutes.login.body),
  });
  const { errors, isSubmitting } = formState;
  const submit = handleSubmit((body) =>
    signIn(body).catch((error: unknown) => setError('root', { message: messageOf(error) })),
  );
  return (
    <main className="grid min-h-screen place-items-center bg-panel p-6">
      <form onSubmit={submit} className="card w-full max-w-md gap-5 p-8">
        <Heading title="Sign in" subtitle="The operator’s console: owners, reports and reviews." />
        <Field label="Phone number" error={errors.phone?.message}>
          {(field) => <input type="tel" autoComplete="username" {...field} {...register('phone')} />}
        </Field>
        <Field label="Password" error={errors.password?.message}>
          {(field) => (
            <input type="password" autoComplete="current-password" {...field} {...register('password')} />
          )}
        </Field>
        {errors.root && <Notice tone="danger">{errors.root.message}</Notice>}
        <Button type="submit" variant="primary" disabled={isSubmitting}>
          Sign in
        </Button>
      </form>
    </main>
  );
}

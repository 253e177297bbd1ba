import type { ReactNode } from 'react';

export const Heading = ({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle: string;
  children?: ReactNode;
}) => (
  <header className="row justify-between">
    <title>{`${title} · Operator console`}</title>
    <div className="flex min-w-0 flex-col gap-1">
      <h1>{title}</h1>
      <p className="text-muted">{subtitle}</p>
    </div>
    {children}
  </header>
);

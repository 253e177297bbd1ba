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
    <div className="flex flex-col gap-1">
      <h1>{title}</h1>
      <p className="text-muted">{subtitle}</p>
    </div>
    {children}
  </header>
);

import { Text } from '@/components/ui';

/** The error of a control that has no place of its own for one. */
export const Problem = ({ message }: { message?: string }) =>
  message ? (
    <Text role="alert" variant="small" tone="danger">
      {message}
    </Text>
  ) : null;

import { DecisionLog } from '../components/DecisionLog';
import { Heading } from '../components/Heading';

export const LogPage = () => (
  <>
    <Heading title="Log" subtitle="Who decided what and when, in India’s time." />
    <DecisionLog />
  </>
);

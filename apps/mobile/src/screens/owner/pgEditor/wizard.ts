import type { OwnerPg } from '@pg-booking/shared/schemas/pgs';
import { createContext } from 'react';

export const STEP_NAMES = [
  'Basics',
  'Rooms',
  'Photos',
  'Amenities',
  'Menu',
  'Terms',
  'Wardens',
  'Residents',
  'Preview',
] as const;
export type StepName = (typeof STEP_NAMES)[number];

export interface StepProps {
  pg: OwnerPg;
}

interface Wizard {
  step: StepName;
  goTo: (step: StepName) => void;
  leave: () => void;
  /** Absent until the first step has made the draft. */
  pg?: OwnerPg;
}

export const WizardContext = createContext<Wizard>({ step: 'Basics', goTo: () => {}, leave: () => {} });

import { COLORS } from '@pg-booking/shared/theme';
import { View } from 'react-native';
import StepIndicator from 'react-native-step-indicator';

const LOOK = {
  stepIndicatorSize: 10,
  currentStepIndicatorSize: 16,
  currentStepStrokeWidth: 4,
  separatorStrokeWidth: 4,
  stepStrokeCurrentColor: COLORS.brand.fill,
  stepIndicatorCurrentColor: COLORS.page,
  stepIndicatorFinishedColor: COLORS.brand.fill,
  stepIndicatorUnFinishedColor: COLORS.line.handle,
  separatorFinishedColor: COLORS.brand.fill,
  separatorUnFinishedColor: COLORS.line.DEFAULT,
};

// The library makes every dot a button. Ours only show, so touch, keyboards and screen readers skip them.
const PICTURE_ONLY = { 'aria-hidden': true, inert: true, className: 'pointer-events-none' };

const noNumber = () => null;

export function StepProgress({ at, count }: { at: number; count: number }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${at + 1} of ${count}`}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={at + 1}
      className="px-3 pb-2"
    >
      <View {...PICTURE_ONLY}>
        <StepIndicator
          customStyles={LOOK}
          currentPosition={at}
          stepCount={count}
          renderStepIndicator={noNumber}
        />
      </View>
    </View>
  );
}

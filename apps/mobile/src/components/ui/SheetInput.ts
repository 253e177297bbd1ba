import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import type { TextInput } from 'react-native';

cssInterop(BottomSheetTextInput, { className: 'style' });

/** Lifts its sheet above the keyboard. */
export const SheetInput = BottomSheetTextInput as unknown as typeof TextInput;

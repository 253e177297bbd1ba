import { ScrollView, type ScrollViewProps } from 'react-native';

/** One sideways line of chips that runs out through the page's gutter. */
export function ChipRail(props: Pick<ScrollViewProps, 'children' | 'role' | 'aria-label'>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-6 grow-0"
      contentContainerClassName="gap-2 px-6"
      {...props}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui';

/** The owner's way to answer an operator's decision. */
export function SupportButton() {
  const navigation = useNavigation();
  return (
    <Button
      small
      variant="outline"
      label="Write to support"
      onPress={() => navigation.navigate('Feedback', {})}
    />
  );
}

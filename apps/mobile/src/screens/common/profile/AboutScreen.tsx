import Constants from 'expo-constants';
import { Button, Screen, Section, Text } from '@/components/ui';
import { openLegalPage } from '@/services/legal';

const CREDITS = [
  'Place data from GeoNames (geonames.org), CC BY 4.0 (creativecommons.org/licenses/by/4.0), filtered and edited.',
  'The Onest typeface, under the SIL Open Font Licence.',
  'Ionicons, under the MIT licence.',
];

export function AboutScreen() {
  const { name, version } = Constants.expoConfig ?? {};
  return (
    <Screen title="About" subtitle={version && `${name} ${version}`}>
      <Text>
        Find a PG and book it straight from its verified owner, with no broker. You pay the owner directly,
        and the app takes no card details.
      </Text>
      <Button
        variant="outline"
        icon="document-text-outline"
        label="Privacy notice and terms"
        onPress={openLegalPage}
      />
      <Section title="Credits">
        {CREDITS.map((credit) => (
          <Text key={credit} variant="small" tone="muted">
            {credit}
          </Text>
        ))}
      </Section>
    </Screen>
  );
}

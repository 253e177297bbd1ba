import { formatDay } from '@pg-booking/shared/rules/dates';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { formatPhone } from '@pg-booking/shared/rules/phone';
import { plural } from '@pg-booking/shared/rules/text';
import type { ImportReport } from '@pg-booking/shared/schemas/residents';
import { View } from 'react-native';
import { ListRow, Notice, Text } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { firstRentText } from './firstRentText';

const ERRORS_SHOWN = 50;

const More = ({ count }: { count: number }) =>
  count > 0 ? (
    <Text variant="small" tone="muted">
      And {count} more.
    </Text>
  ) : null;

function Problems({ errors }: Pick<ImportReport, 'errors'>) {
  return (
    <>
      <Notice
        tone="danger"
        title={`${plural(errors.length, 'row')} to fix`}
        message="Nothing is imported until every row is right. Fix the sheet, then choose it again."
      />
      <View>
        {errors.slice(0, ERRORS_SHOWN).map(({ row, message }) => (
          <ListRow key={row} title={`Row ${row}`} subtitle={message} />
        ))}
        <More count={errors.length - ERRORS_SHOWN} />
      </View>
    </>
  );
}

/** In words, since a minus sign can wrap away from its amount. */
const balanceText = (balance: number) =>
  `${formatRupees(Math.abs(balance))} ${balance < 0 ? 'paid ahead' : 'owed besides'}`;

function Residents({ added, skipped, preview }: ImportReport) {
  const today = useToday();
  const known = skipped
    ? `${plural(skipped, 'resident')} already here will be skipped.`
    : 'Check that the rows below read correctly.';
  return (
    <>
      <Notice
        tone="good"
        title={added ? `${plural(added, 'resident')} ready to add` : 'Nobody new to add'}
        message={known}
      />
      <View>
        {preview.map(
          ({ row, name, phone, room, checkIn, monthlyRent, deposit, openingBalance, firstDueOn }) => {
            const lines = [
              [phone && formatPhone(phone), `Joined ${formatDay(checkIn)}`],
              [firstRentText(monthlyRent, firstDueOn, today)],
              [openingBalance && balanceText(openingBalance), deposit && `${formatRupees(deposit)} deposit`],
            ].map((facts) => facts.filter(Boolean).join(' · '));
            return (
              <ListRow
                key={row}
                title={`${name}, room ${room}`}
                subtitle={lines.filter(Boolean).join('\n')}
              />
            );
          },
        )}
        <More count={added - preview.length} />
      </View>
    </>
  );
}

export function ImportPreview({ report }: { report: ImportReport }) {
  const { errors, ignoredColumns } = report;
  return (
    <View className="gap-3">
      {ignoredColumns.length > 0 && (
        <Notice tone="quiet" title="Columns ignored and not stored" message={ignoredColumns.join(', ')} />
      )}
      {errors.length ? <Problems errors={errors} /> : <Residents {...report} />}
    </View>
  );
}

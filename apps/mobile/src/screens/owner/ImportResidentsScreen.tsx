import { messageOf } from '@pg-booking/client';
import { plural } from '@pg-booking/shared/rules/text';
import { RESIDENTS_TEMPLATE } from '@pg-booking/shared/schemas/residents';
import { useState } from 'react';
import { ImportPreview } from '@/components/owner/beds/ImportPreview';
import { Button, ListRow, Loading, Notice, Panel, Screen, toast } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { ScreenProps } from '@/navigation/types';
import { saveCsv } from '@/services/documents';
import { pickSheet, type SheetFile } from '@/services/sheetFile';
import { useImportResidentsMutation, usePreviewResidentsMutation } from '@/store/bedsApi';

const downloadTemplate = () => saveCsv('residents.csv', RESIDENTS_TEMPLATE).catch(toast.error);

function Guide() {
  return (
    <>
      <Panel>
        <ListRow
          icon="grid-outline"
          title="Use the sheet you already keep"
          subtitle="Excel (XLSX) or CSV, with one row for each resident, up to 5,000 rows."
        />
        <ListRow
          icon="list-outline"
          title="Name, Room and Joining Date"
          subtitle="Mobile, Rent, Deposit and Balance are optional. Dates are day first, like 05-03-2027."
        />
        <ListRow
          icon="wallet-outline"
          title="No surprise arrears"
          subtitle="Rent counts from each resident’s next due date, which may be today. Put older dues under Balance."
        />
      </Panel>
      <Button
        variant="outline"
        icon="download-outline"
        label="Download a template"
        onPress={downloadTemplate}
      />
    </>
  );
}

export function ImportResidentsScreen({ route, navigation }: ScreenProps<'ImportResidents'>) {
  const { pgId } = route.params;
  const params = { id: pgId };
  const isOffline = useIsOffline();
  const [sheet, setSheet] = useState<SheetFile>();
  const [previewResidents, preview] = usePreviewResidentsMutation();
  const [importResidents, saving] = useImportResidentsMutation();
  // A bed can go between the preview and the import, and then the import's own report is the true one.
  const report = saving.data ?? preview.data;
  const error = saving.error ?? preview.error;

  async function choose() {
    const picked = await pickSheet().catch(toast.error);
    if (!picked) return;
    setSheet(picked);
    saving.reset();
    await previewResidents({ params, query: { dryRun: true }, file: picked.file });
  }

  async function save({ file }: SheetFile) {
    const { data } = await importResidents({ params, file });
    if (!data || data.errors.length) return;
    toast.success(`${plural(data.added, 'resident')} added.`);
    navigation.popTo('RoomGrid', { pgId });
  }

  const footer = (
    <>
      {error ? <Notice tone="danger" message={messageOf(error)} /> : null}
      {sheet && report?.added ? (
        <Button
          label={`Import ${plural(report.added, 'resident')}`}
          busy={saving.isLoading}
          disabled={isOffline}
          onPress={() => save(sheet)}
        />
      ) : null}
      <Button
        variant={report?.added ? 'link' : 'primary'}
        label={sheet ? 'Choose another file' : 'Choose a file'}
        disabled={isOffline || preview.isLoading || saving.isLoading}
        onPress={choose}
      />
    </>
  );

  return (
    <Screen title="Import residents" subtitle={sheet?.name ?? 'Preview first, then save'} footer={footer}>
      {preview.isLoading ? (
        <Loading label="Reading the sheet…" />
      ) : report ? (
        <ImportPreview report={report} />
      ) : (
        <Guide />
      )}
    </Screen>
  );
}

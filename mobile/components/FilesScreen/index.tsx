import { FILE_KINDS, type FileKind } from '@family-office/core/schemas/imports';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Choices } from '@/components/Fields/ChoiceField';
import { Button } from '@/components/Kit/Button';
import { Card } from '@/components/Kit/Card';
import { Screen } from '@/components/Kit/Screen';
import { Text } from '@/components/Kit/Text';
import { useCsvExport } from '@/lib/hooks/useCsvExport';
import { useOnline } from '@/lib/hooks/useOnline';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { useToday } from '@/lib/hooks/useToday';
import type { DataParams } from '@/lib/ledger/routes';
import { fileNameOf } from '@/lib/reports/fileName';
import { useExportFileMutation } from '@/store/endpoints/files';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectImport } from '@/store/imports/slice';
import { chooseFile, leaveImport } from '@/store/imports/steps';
import { ImportCard } from './ImportCard';
import { KINDS } from './kinds';
import { styles } from './style';

const KIND_CHOICES = FILE_KINDS.map((value) => ({ value, label: KINDS[value].label }));

export function FilesScreen(): ReactElement {
  const params = useLocalSearchParams<DataParams<'files'>>();
  const [kind, setKind] = useState<FileKind>(FILE_KINDS.find((each) => each === params.kind) ?? 'valuations');
  const { id: portfolioId, canEdit } = usePortfolio();
  const online = useOnline();
  const dispatch = useAppDispatch();
  const job = useAppSelector(selectImport);
  useEffect(() => () => dispatch(leaveImport(portfolioId)), [dispatch, portfolioId]);
  const { label, columns } = KINDS[kind];

  return (
    <Screen
      title={canEdit ? 'Import and export' : 'Export'}
      subtitle={job && KINDS[job.kind].label}
      backTo="/data/accounts"
    >
      {job ? (
        <ImportCard job={job} />
      ) : (
        <>
          <Choices
            label="Kind of data"
            hint={online ? undefined : 'Importing and exporting need a connection.'}
            options={KIND_CHOICES}
            value={kind}
            onChange={setKind}
          />
          {canEdit && (
            <Card title="Import a CSV file" style={styles.card}>
              <Text>{`${columns} You see a preview before anything is saved.`}</Text>
              <Button
                label="Choose a file"
                icon="document-text-outline"
                disabled={!online}
                onPress={() => dispatch(chooseFile(kind))}
              />
              <ExportButton template kind={kind} />
            </Card>
          )}
          <Card title="Export" style={styles.card}>
            <Text>{`All of the portfolio's ${label.toLowerCase()}, as a CSV file that imports back unchanged.`}</Text>
            <ExportButton kind={kind} />
          </Card>
        </>
      )}
    </Screen>
  );
}

function ExportButton({ kind, template = false }: { kind: FileKind; template?: boolean }): ReactElement {
  const { id: portfolioId, name } = usePortfolio();
  const today = useToday();
  const online = useOnline();
  const exportCsv = useCsvExport();
  const [fetchFile, { isLoading }] = useExportFileMutation();
  const label = KINDS[kind].label.toLowerCase();

  const save = (): Promise<void> =>
    exportCsv({
      fileName: template ? `${kind}-template.csv` : fileNameOf(`${name} ${label}`, today, 'csv'),
      hasAmounts: !template && KINDS[kind].hasAmounts,
      fetchText: () => fetchFile({ kind, portfolioId, template }).unwrap(),
    });

  return (
    <Button
      label={template ? 'Get the template' : `Export ${label}`}
      icon="download-outline"
      variant="secondary"
      loading={isLoading}
      disabled={!online}
      onPress={save}
    />
  );
}

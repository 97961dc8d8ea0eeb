import type { GroupingDraft } from '@family-office/core/entry/simpleDrafts';
import { formatCount } from '@family-office/core/format/amounts';
import type { Holding } from '@family-office/core/schemas/holdings';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FieldFrame, type FieldProps } from '@/components/Fields/FieldFrame';
import { OptionList } from '@/components/Fields/OptionList';
import { Button } from '@/components/Kit/Button';
import { IconButton } from '@/components/Kit/IconButton';
import { Row } from '@/components/Kit/Row';
import { Sheet } from '@/components/Kit/Sheet';
import { assetClassAppearance } from '@/lib/appearance';
import { useRecords } from '@/lib/hooks/useRecords';

export function MembersField({
  control,
  groupingId,
}: Pick<FieldProps<GroupingDraft>, 'control'> & { groupingId?: string }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'holdingIds' });
  const [choosing, setChoosing] = useState(false);
  const [added, setAdded] = useState<Holding[]>([]);
  const all = useRecords('holdings');
  const saved = useRecords('holdings', groupingId ? { groupingId } : null);

  const chosen = new Set(field.value);
  const known = new Map([...added, ...saved.rows].map((holding) => [holding.id, holding]));
  const members = [...known.values()].filter(({ id }) => chosen.has(id));

  function toggle(holding: Holding): void {
    if (chosen.has(holding.id)) return field.onChange(field.value.filter((id) => id !== holding.id));
    setAdded((earlier) => [holding, ...earlier]);
    field.onChange([...field.value, holding.id]);
  }

  function finishChoosing(): void {
    setChoosing(false);
    all.setSearch('');
  }

  return (
    <FieldFrame
      plain
      label={formatCount(chosen.size, 'holding')}
      hint="A holding may be in several groupings. Totals count it once."
      error={fieldState.error?.message}
    >
      <Button variant="secondary" icon="add" label="Choose holdings" onPress={() => setChoosing(true)} />
      {members.map((holding) => (
        <Row
          key={holding.id}
          icon={assetClassAppearance[holding.assetClass].icon}
          color={assetClassAppearance[holding.assetClass].color}
          title={holding.name}
          subtitle={holding.accountName}
          accessory={
            <IconButton
              icon="close"
              variant="plain"
              label={`Remove ${holding.name}`}
              onPress={() => toggle(holding)}
            />
          }
        />
      ))}
      {saved.hasMore && (
        <Button variant="text" label="Show more" loading={saved.loading} onPress={saved.loadMore} />
      )}
      <Sheet
        visible={choosing}
        title="Holdings"
        scroll={false}
        onClose={finishChoosing}
        footer={<Button label="Done" onPress={finishChoosing} />}
      >
        <OptionList
          multiple
          remote={all}
          options={all.rows.map((holding) => ({
            value: holding.id,
            label: holding.name,
            detail: holding.accountName,
            holding,
          }))}
          isChosen={({ value }) => chosen.has(value)}
          onChoose={({ holding }) => toggle(holding)}
        />
      </Sheet>
    </FieldFrame>
  );
}

import type { Portfolio } from '@family-office/core/schemas/portfolios';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CurrencyField } from '@/components/Fields/CurrencyField';
import { TextField } from '@/components/Fields/TextField';
import { Banner } from '@/components/Kit/Banner';
import { Button } from '@/components/Kit/Button';
import { Sheet } from '@/components/Kit/Sheet';
import { useNewPortfolio } from '@/lib/hooks/useNewPortfolio';
import { styles } from './style';

interface NewPortfolioSheetProps {
  visible: boolean;
  onClose: () => void;
  onCreated: (portfolio: Portfolio) => void;
}

/** The form outlives the sheet, so closing it loses no typed text. */
export function NewPortfolioSheet({ visible, onClose, onCreated }: NewPortfolioSheetProps): ReactElement {
  const { form, creating, failure, create } = useNewPortfolio(onCreated);
  return (
    <Sheet
      visible={visible}
      title="New portfolio"
      onClose={onClose}
      footer={<Button label="Create portfolio" loading={creating} onPress={create} />}
    >
      <View style={styles.form}>
        <TextField
          control={form.control}
          name="name"
          label="Name"
          placeholder="Smith Family"
          autoCapitalize="words"
          onSubmitEditing={create}
        />
        <CurrencyField
          control={form.control}
          name="baseCurrency"
          label="Base currency"
          hint="New views start in it. It cannot be changed later."
        />
        {failure && <Banner tone="loss" title={failure} />}
      </View>
    </Sheet>
  );
}

import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { CheckRow } from '@/components/Kit/CheckRow';
import { SearchField } from '@/components/Kit/SearchField';
import { ErrorState, LoadingState } from '@/components/Kit/States';
import { Text } from '@/components/Kit/Text';
import { styles } from './style';

const SEARCHABLE_FROM = 8;

export interface Option<Value = string | null> {
  value: Value;
  label: string;
  detail?: string;
}

/** For options that the server searches and pages. */
export interface RemoteOptions {
  setSearch: (text: string) => void;
  loadMore?: () => void;
  loading: boolean;
  error?: string;
  retry: () => void;
}

interface OptionListProps<Item extends Option> {
  options: readonly Item[];
  remote?: RemoteOptions;
  isChosen: (option: Item) => boolean;
  onChoose: (option: Item) => void;
  multiple?: boolean;
}

function matching<Item extends Option>(options: readonly Item[], search: string): Item[] {
  const words = search.toLowerCase().split(/\s+/);
  return options.filter(({ label, detail = '' }) =>
    words.every((word) => `${label} ${detail}`.toLowerCase().includes(word)),
  );
}

/** The content of a sheet: a search field over the options. */
export function OptionList<Item extends Option>(props: OptionListProps<Item>): ReactElement {
  const { options, remote, isChosen, onChoose, multiple } = props;
  const [search, setSearch] = useState('');
  const searchable = remote !== undefined || options.length >= SEARCHABLE_FROM;

  function nothingListed(): ReactElement {
    if (remote?.loading) return <LoadingState />;
    if (remote?.error) return <ErrorState message={remote.error} onRetry={remote.retry} />;
    return (
      <Text tone="secondary" style={styles.note}>
        {search ? 'Nothing matches. Try fewer letters.' : 'There is nothing to choose yet.'}
      </Text>
    );
  }

  return (
    <>
      {searchable && (
        <SearchField
          label="Search"
          value={search}
          onChangeText={(text) => {
            setSearch(text);
            remote?.setSearch(text);
          }}
        />
      )}
      <FlatList
        data={remote ? options : matching(options, search)}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => (
          <CheckRow
            single={!multiple}
            title={item.label}
            subtitle={item.detail}
            checked={isChosen(item)}
            onPress={() => onChoose(item)}
          />
        )}
        ListEmptyComponent={nothingListed()}
        onEndReached={remote?.loadMore}
        keyboardShouldPersistTaps="handled"
        style={searchable ? styles.options : styles.fewOptions}
      />
    </>
  );
}

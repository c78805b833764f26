import { normalizeText } from '@lindero/domain/text';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../styles/layoutStyles.js';
import { filterByWords } from '../lib/filterByWords.js';
import { EmptyState } from './EmptyState.js';
import { NO_SCROLL_ANCHOR } from './ScreenList.js';
import { Sheet } from './Sheet.js';
import { Divider } from './ui/Divider.js';
import { Icon } from './ui/Icon.js';
import { ListRow } from './ui/ListRow.js';
import { SearchField } from './ui/SearchField.js';

const MAX_OPTIONS_WITHOUT_SEARCH = 9;

/**
 * Closes with the chosen one of `options`, which are `{ value, label, description?, icon? }`. A
 * search also matches an option's `aliases`.
 */
export function OptionSheet({ title, options, selectedValue, onClose }) {
  const hasSearch = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const renderOption = (option) => (
    <ListRow
      key={option.value}
      role="radio"
      aria-checked={option.value === selectedValue}
      icon={option.icon}
      title={option.label}
      subtitle={option.description}
      trailing={
        option.value === selectedValue && <Icon name="checkmark-circle" size={22} color="accent" />
      }
      hasChevron={false}
      onPress={() => onClose(option)}
    />
  );

  return (
    <Sheet title={title} isFullHeight={hasSearch} onClose={onClose}>
      {hasSearch ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        <View>{options.map(renderOption)}</View>
      )}
      {options.length === 0 && <EmptyState icon="file-tray-outline" title="Aún no hay opciones" />}
    </Sheet>
  );
}

function SearchableOptions({ options, renderOption }) {
  const [searchText, setSearchText] = useState('');
  const optionTexts = useMemo(
    () =>
      options.map(({ label, description, aliases = [] }) =>
        normalizeText([label, description, ...aliases].join(' ')),
      ),
    [options],
  );
  const matchingOptions = filterByWords(options, optionTexts, searchText);

  return (
    <>
      <View style={layoutStyles.gutter}>
        <SearchField placeholder="Buscar" value={searchText} onChange={setSearchText} />
      </View>
      <FlashList
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="Sin resultados"
            message="Prueba con otra palabra."
          />
        }
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layoutStyles.gutter}
      />
    </>
  );
}

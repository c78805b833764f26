import { hasRole } from '@lindero/domain/roles';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useCurrentUser, usePortfolio } from '../../api/portfolio.js';
import { EmptyState } from '../../components/EmptyState.js';
import { useOpenOverlay } from '../../components/OverlayProvider.js';
import { Screen } from '../../components/Screen.js';
import { ScreenList } from '../../components/ScreenList.js';
import { ScreenScrollView } from '../../components/ScreenScrollView.js';
import { TabHeader } from '../../components/TabHeader.js';
import { Button } from '../../components/ui/Button.js';
import { Notice } from '../../components/ui/Notice.js';
import { SearchField } from '../../components/ui/SearchField.js';
import { SectionHeader } from '../../components/ui/SectionHeader.js';
import { useDebouncedValue } from '../../lib/useDebouncedValue.js';
import { PropertyFormSheet } from '../Property/PropertyFormSheet.js';
import { UploadsBanner } from '../Upload/UploadsBanner.js';
import { CloseSearchButton } from './CloseSearchButton.js';
import { DocumentSearchResults } from './DocumentSearchResults.js';
import { PortfolioSummary } from './PortfolioSummary.js';
import { PropertyCard } from './PropertyCard.js';
import { PropertyFilterChips } from './PropertyFilterChips.js';
import { useVisibleProperties } from './useVisibleProperties.js';

const SEARCH_DEBOUNCE_MS = 400;

export function PortfolioScreen() {
  const { organization, propertiesById } = usePortfolio();
  return (
    <Screen>
      <TabHeader title="Portafolio" caption={organization.name} />
      {propertiesById.size === 0 ? <EmptyPortfolio /> : <PropertyList />}
    </Screen>
  );
}

function PropertyList() {
  const listRef = useRef(null);
  const [filter, setFilter] = useState('all');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const settledQuery = useDebouncedValue(query, SEARCH_DEBOUNCE_MS);
  const { properties, title } = useVisibleProperties({
    filter,
    isSearchOpen: isSearchOpen || query !== '',
    query,
    isQuerySettled: query === settledQuery,
  });
  const isSearching = query !== '';

  /** Moves the field to the top, where the keyboard covers neither it nor the first results. */
  function openSearch() {
    setIsSearchOpen(true);
    listRef.current.scrollToTop({ animated: false });
  }

  function closeSearch() {
    Keyboard.dismiss();
    setSearchText('');
    setIsSearchOpen(false);
  }

  return (
    <ScreenList
      ref={listRef}
      items={properties}
      renderItem={(property) => <PropertyCard property={property} />}
      header={
        <>
          {!isSearchOpen && <PortfolioSummary />}
          {!isSearching && <UploadsBanner />}
          <SearchField
            placeholder="Buscar inmueble o documento"
            value={searchText}
            onChange={setSearchText}
            onFocus={openSearch}
            action={isSearchOpen && <CloseSearchButton onPress={closeSearch} />}
          />
          <PropertyFilterChips filter={filter} onChange={setFilter} />
          <SectionHeader
            title={title}
            action={!isSearching && <NewPropertyButton size="small" />}
          />
        </>
      }
      empty={
        isSearching ? (
          <Notice
            tone="neutral"
            text={`Ningún inmueble${filter === 'all' ? '' : ' de este filtro'} coincide con «${query}»`}
          />
        ) : (
          <EmptyState
            icon="funnel-outline"
            title="Ningún inmueble en este filtro"
            message="Elige otro filtro para ver los demás."
          />
        )
      }
      footer={isSearching && <DocumentSearchResults searchText={settledQuery} />}
    />
  );
}

function EmptyPortfolio() {
  const isAdmin = hasRole(useCurrentUser(), 'admin');
  return (
    <ScreenScrollView>
      <UploadsBanner />
      <EmptyState
        icon="business-outline"
        title="Aún no hay inmuebles"
        message={
          isAdmin
            ? 'Agrega el primero y te diremos qué documentos necesita.'
            : 'Pide a un administrador de tu empresa que agregue el primero.'
        }
      >
        <NewPropertyButton variant="filled" />
      </EmptyState>
    </ScreenScrollView>
  );
}

function NewPropertyButton(buttonProps) {
  const user = useCurrentUser();
  const openOverlay = useOpenOverlay();
  if (!hasRole(user, 'admin')) return null;
  return (
    <Button
      title="Nuevo inmueble"
      icon="add"
      onPress={() => openOverlay(PropertyFormSheet)}
      {...buttonProps}
    />
  );
}

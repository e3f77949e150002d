import type { LucideIcon } from 'lucide-react-native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Observable } from 'rxjs';

import type { Database } from '../../database/createDatabase';
import { HeaderItem } from '../../navigation/HeaderItem';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../state/services';
import { useDatabaseWrite } from '../../state/useDatabaseWrite';
import { useObservable } from '../../state/useObservable';
import { Button } from '../../ui/controls/Button';
import { TextButton } from '../../ui/controls/TextButton';
import { StateView } from '../../ui/feedback/StateView';
import { ScrollArea } from '../../ui/layout/ScrollArea';
import { CardList } from '../../ui/lists/CardList';
import { LinkRow } from '../../ui/lists/labeledRows';
import { SwipeToDelete } from '../../ui/lists/SwipeToDelete';
import { ConfirmDialog } from '../../ui/overlays/ConfirmDialog';
import { useShowToast } from '../../ui/overlays/ToastProvider';
import { groupByDay } from './groupByDay';

export interface ItemStore<Item> {
  observeItems(database: Database, limit: number): Observable<Item[]>;
  saveItem(database: Database, item: Item): Promise<void>;
  deleteItem(database: Database, item: Item): Promise<void>;
  clearItems(database: Database): Promise<void>;
}

export interface ItemLabel {
  title: string;
  subtitle: string;
  isWord: boolean;
}

interface SavedItemListProps<Item> {
  kind: 'queries' | 'favorites';
  store: ItemStore<Item>;
  emptyIcon: LucideIcon;
  getLabel(item: Item): ItemLabel;
  onOpen(item: Item): void;
}

const PAGE_SIZE = 100;

/** Saved items by day, newest first, with swipe to delete, Undo and a confirmed Clear all. */
export function SavedItemList<Item extends { id: string; createdAt: number }>({
  kind,
  store,
  emptyIcon,
  getLabel,
  onOpen,
}: SavedItemListProps<Item>): ReactNode {
  const { t, i18n } = useTranslation();
  const { database } = useServices();
  const navigation = useAppNavigation();
  const runWrite = useDatabaseWrite();
  const showToast = useShowToast();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const items = useObservable(
    useMemo(() => store.observeItems(database, limit), [store, database, limit]),
  );
  const sections = useMemo(() => groupByDay(items ?? [], i18n), [items, i18n]);

  async function deleteWithUndo(item: Item): Promise<void> {
    if (await runWrite(() => store.deleteItem(database, item))) {
      showToast({
        message: t('history.removed', { item: getLabel(item).title }),
        action: {
          label: t('common.undo'),
          onPress: () => void runWrite(() => store.saveItem(database, item)),
        },
      });
    }
  }

  function renderItem(item: Item): ReactNode {
    // The key resets the swipe position when the list recycles the row for another item.
    return (
      <SwipeToDelete
        key={item.id}
        onPress={() => onOpen(item)}
        onDelete={() => void deleteWithUndo(item)}
      >
        {(rowProps) => <LinkRow {...getLabel(item)} {...rowProps} />}
      </SwipeToDelete>
    );
  }

  if (items === undefined) {
    return null;
  }

  if (items.length === 0) {
    return (
      <ScrollArea>
        <StateView
          icon={emptyIcon}
          title={t(`history.${kind}.emptyTitle`)}
          message={t(`history.${kind}.emptyMessage`)}
        >
          <Button
            variant="tonal"
            label={t('history.findWords')}
            onPress={() => navigation.navigate('wordFinder')}
          />
        </StateView>
      </ScrollArea>
    );
  }

  return (
    <>
      <HeaderItem>
        <TextButton
          color="danger"
          label={t('history.clearAll')}
          onPress={() => setIsConfirmingClear(true)}
        />
      </HeaderItem>
      <CardList
        sections={sections}
        getKey={({ id }) => id}
        renderItem={renderItem}
        onEndReached={() => setLimit(items.length + PAGE_SIZE)}
      />
      {isConfirmingClear && (
        <ConfirmDialog
          title={t(`history.${kind}.clearTitle`)}
          message={t(`history.${kind}.clearMessage`)}
          confirmLabel={t(`history.${kind}.clearConfirm`)}
          onConfirm={() => void runWrite(store.clearItems)}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </>
  );
}

import { createStore, type StoreApi } from "zustand/vanilla";

export type Collection<Item> = Record<string, Item>;

export interface CollectionStore<Item> extends StoreApi<Collection<Item>> {
  getItems(): Item[];
  putItems(items: Item[]): void;
  removeItem(id: string): void;
}

/** A store of items by id. */
export function createCollectionStore<Item extends { id: string }>(): CollectionStore<Item> {
  const store = createStore<Collection<Item>>(() => ({}));
  return {
    ...store,
    getItems: () => Object.values(store.getState()),
    putItems: (items) => store.setState(Object.fromEntries(items.map((item) => [item.id, item]))),
    removeItem(id) {
      const { [id]: removedItem, ...remainingItems } = store.getState();
      store.setState(remainingItems, true);
    },
  };
}

export const COLLECTION_ICONS = {
  unsorted: 'inbox-outline',
  private: 'lock-outline',
  public: 'earth',
} as const;

export const gear = {
  title: 'Add gear',
  intro: 'All optional. Collect it with the bike and bring it back with it.',
  lineTotal: '%{amount} in all',
  unavailable: 'Unavailable for these dates',
  remaining: { one: 'Only %{count} free', other: 'Only %{count} free' },
  bikeOnly: 'Bike only, with GST',
  bikeAndItems: 'Bike and %{items}, with GST',
  unchecked: 'We couldn’t check what is free for your dates. It is checked before you book.',
  shortage: 'Some gear you chose is no longer free for these dates.',
  keepAvailable: 'Keep what is free',
  empty: { title: 'No gear to add', message: 'The hub has none for rent at the moment.' },
};

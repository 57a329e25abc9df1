export const gear = {
  title: 'Add gear',
  intro: 'Optional. Collected and returned with the bike.',
  lineTotal: '%{amount} in all',
  unavailable: 'Unavailable for these dates',
  remaining: { one: 'Only %{count} left', other: 'Only %{count} left' },
  bikeOnly: 'Bike only, with GST',
  bikeAndItems: 'Bike and %{items}, with GST',
  unchecked: 'We couldn’t check the stock for your dates. It is checked before you book.',
  shortage: 'Some gear you chose is no longer available for these dates.',
  keepAvailable: 'Keep what is available',
  empty: { title: 'No gear to add', message: 'The hub has none for rent at the moment.' },
};

export const vehicle = {
  calendar: {
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    loading: 'Checking which days are free…',
    selected: 'Selected',
    status: {
      free: 'Free',
      partial: 'Part day',
      booked: 'Booked',
      blocked: 'In service',
      unavailable: 'Not available',
    },
  },
  picker: {
    chooseDay: 'Tap a day',
    timeTitle: { pickup: 'Pickup time', return: 'Return time' },
    hubTime: '%{date}, India time',
    noTimes: 'No time on this day fits your dates. Choose other days on the calendar.',
    incomplete: 'Tap a pickup day, then a return day',
    restart: {
      unavailable: 'The bike is taken between those days, so this day is now your pickup.',
      too_long: 'A rental can last up to %{maxDays} days, so this day is now your pickup.',
    },
  },
  gallery: {
    label: 'Photos of %{model}',
    next: 'Next photo, showing %{current} of %{total}',
  },
  specs: {
    engineCc: { label: 'Engine', value: '%{value} cc' },
    seatHeightMm: { label: 'Seat height', value: '%{value} mm' },
    tankLitres: { label: 'Tank', value: '%{value} L' },
    weightKg: { label: 'Weight', value: '%{value} kg' },
  },
  about: 'About this bike',
  promises: {
    exact: { title: 'This exact bike', message: 'You book plate %{plate}, not a category.' },
    serviced: { title: 'Serviced between rentals', message: 'A full day is kept free for it.' },
    papers: {
      title: 'Papers in order',
      message: 'Valid insurance, registration and pollution certificate.',
    },
    deposit: {
      title: '%{amount} refundable deposit',
      message: 'Paid at pickup and handed back at return.',
    },
  },
  chooseDates: 'Choose dates',
  addGear: 'Add gear',
  totalCaption: '%{duration}, with GST',
  totalWithGearCaption: '%{duration}, with gear and GST',
  dayRateCaption: 'a day, before GST',
  unchecked: 'We couldn’t check which days are free. Your dates are checked before you book.',
  taken: {
    sameBike: 'Same bike, same times',
    reason: 'This bike isn’t free for those dates',
    nearest: 'Nearest free dates',
    similar: 'Similar bikes free for %{dates}',
  },
  savings: {
    accept: 'Switch',
    earlierTitle: 'Return by %{time} and pay for one day less',
    earlierMessage: '%{duration} instead. You save %{amount}.',
    longerTitle: 'Keep it %{duration} and pay %{amount} less',
    longerMessage: 'The week rate applies. Return %{time}.',
  },
  retired: {
    title: 'This bike is no longer for rent',
    message: 'Choose another. Your dates and gear are kept.',
    action: 'See other bikes',
  },
};

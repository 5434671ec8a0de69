import ICAL from 'ical.js';

// A line holds 75 bytes, and the library does not count a folded line's space.
ICAL.foldLength = 74;

// Components and properties are in the JSON form of iCalendar, RFC 7265.
const property = (name, type, value) => [name, {}, type, value];

const eventOf = ({id, day, sequence, summary, url}, stamp) => [
  'vevent',
  [
    property('uid', 'text', id),
    property('sequence', 'integer', sequence),
    property('dtstamp', 'date-time', stamp),
    property('dtstart', 'date', day),
    property('summary', 'text', summary),
    property('url', 'uri', url),
    // Google Calendar shows no event's URL.
    property('description', 'text', url),
    property('transp', 'text', 'TRANSPARENT'),
  ],
  [],
];

/** A calendar of all-day events, which asks to be fetched again every hour. */
export async function* writeCalendar({name, now}, batches) {
  const stamp = ICAL.Time.fromJSDate(now, true).toString();
  const empty = ICAL.stringify([
    'vcalendar',
    [
      property('version', 'text', '2.0'),
      property('prodid', 'text', '-//Foredue//Foredue//EN'),
      property('x-wr-calname', 'text', name),
      property('refresh-interval', 'duration', 'PT1H'),
      property('x-published-ttl', 'unknown', 'PT1H'),
    ],
    [],
  ]);
  const end = empty.lastIndexOf('END:VCALENDAR');
  yield empty.slice(0, end);
  for await (const events of batches) {
    yield events.map(event => ICAL.stringify(eventOf(event, stamp))).join('');
  }
  yield empty.slice(end);
}

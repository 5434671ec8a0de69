import ical from 'ical-generator';

const END = 'END:VCALENDAR';

// A line holds 75 bytes. This takes 18 pieces, each of at most four bytes.
const LINE_FULL = /(?:[ -~]{1,4}|[^\r\n]){1,18}/gu;

const fold = text =>
  text.replace(/[^\r\n]+/g, line => line.match(LINE_FULL).join('\r\n '));

/**
 * A calendar's text. The events' long lines are folded here, since
 * ical-generator takes up to a second to do that for a full feed.
 */
export function writeCalendar(details, events) {
  const calendar = ical(details);
  const head = calendar.toString().slice(0, -END.length);
  const body = events.map(event => calendar.createEvent(event).toString());
  return `${head}${fold(body.join(''))}${END}\r\n`;
}

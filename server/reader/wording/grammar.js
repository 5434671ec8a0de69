import {anyOf} from './phrases.js';

/** Words that sentences have, and labels and headings seldom do. */
export const SENTENCE_WORD = anyOf([
  'this|that|is|are|was|be|been|has|have|shall|will|may|must|which|with|by|its|on|as|hereby|until',
  'que|es|se|ha|sera|tendra|por|con|una?|este|esta|presente|el|hasta',
]);

/** What may stand between a label and its value without changing the meaning. */
export const FILLER = anyOf(
  [
    'on|the|of|at|is|as|this|be|shall|will|and including|date|dt|day|in|an?|upon|means?',
    'midnight|noon|(local|standard) time|hrs|hours|close of business',
    'gmt|utc|bst|(e|c|m|p)(s|d)?t|aest|ist',
    '(mon|tues|wednes|thurs|fri|satur|sun)day|mon|tue|wed|thu|fri|sat|sun',
    'licen(c|s)e|permit|certificate|insurance|policy|cover|contract|agreement|accreditation|certification|registration|membership',
    'el|la|las|los|de|del|dia|es|sera|al|en|fecha|horas',
    'lunes|martes|miercoles|jueves|viernes|sabado|domingo',
    'licencia|permiso|certificado|seguro|poliza|contrato',
    'dd|mm|yy|yyyy|aaaa',
  ],
  'g',
);

/** Words that stand in lower case inside names and titles, and give no initial. */
export const SMALL_WORDS =
  'of for and the to in de del la las los y e para al'.split(' ');

import { toKeyword } from '@/importers/keywords';

/** `date` is a title that does not say what happened on the date. `derived` is computed from the other columns. */
export type HeaderRole = 'start' | 'end' | 'date' | 'note' | 'derived' | 'blank' | 'unknown';

// The patterns match keywords in English, German, French, Spanish, Portuguese, Polish and Italian. The first wins.
const ROLE_PATTERNS: [HeaderRole, RegExp][] = [
  ['derived', /fertil|frucht|podn|ovul|owul|eisprung|pms/],
  ['derived', /next|nachst|prochain|proxim|nastepn|prossim|predict|expect|progno|prev[iu]s/],
  ['derived', /length|lange|dauer|dura[tc]|duree|dugosc|trwania/],
  ['derived', /^(cycle|zyklus)end|^(end|fi[nm]|koniec).*(cycle|zyklus|cyklu)/],
  ['start', /start|begin|began|anfang|debut|inicio|comienzo|comeco|poczat|rozpocz|inizio/],
  ['start', /firstday|erstertag|premierjour|primerdia|primeirodia|pierwszydzien|primogiorno/],
  ['start', /^(from|von|du|de|desde|od|dal?|day1)$/],
  ['end', /^(period[a-z]*|dat[aeu]m?(of|de|do|di)?|fecha(de)?)?(end|fi[nm]|termin[oe]|koniec|konca|zakoncz)|ende?$/],
  ['end', /lastday|letztertag|dernierjour|ultimodia|ostatnidzien|ultimogiorno/],
  ['end', /^(to|until|bis|au|hasta|ate|do|al?)$/],
  ['note', /^(not[aei]|comment|coment|komment|koment|bemerk|anmerk|remar|observa|uwag)/],
  ['date', /^(dat[aey]s?|datum|fechas?)$/],
  [
    'date',
    /^(dat[aey]s?|datum|fechas?)?(my|of|de[lrs]?)?(period[eo]?[ns]?|regles|reglas?|okres[uy]?|men?strua[a-z]+)(dates?)?$/,
  ],
  ['derived', /^(n[or]?|cycle|zyklus|ciclo|cykl|days|tage|jours|dias|dni|giorni)$/],
];

export function classifyPeriodHeader(cell: string): HeaderRole {
  if (cell === '' || cell === '#') {
    return 'blank';
  }
  // A title may end with a hint, as `Date (DD/MM/YYYY)` does.
  const keyword = toKeyword(cell.replace(/\(.*/, ''));
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(keyword))?.[0] ?? 'unknown';
}

import { type LocalDate, toEpochDay } from '@/domain/dates/localDate';
import type { Language } from '@/domain/profile/profile';

export type Ad = {
  /** A screen of this app, or a sponsor's page, which opens in the browser. */
  destination: { type: 'Premium' | 'Themes' } | { type: 'link'; url: `https://${string}` };
  textByLanguage: Record<Language, { title: string; message: string }>;
};

/** The text is here, not in the message catalogs, because a sponsor supplies its own translations. */
const AD_CATALOG: readonly Ad[] = [
  {
    destination: { type: 'Premium' },
    textByLanguage: {
      en: { title: 'Pay once, keep it for good', message: 'Premium removes this banner.' },
      de: { title: 'Ein Kauf, für immer', message: 'Premium entfernt dieses Banner.' },
      fr: { title: 'Un seul achat, pour toujours', message: 'Premium retire cette bannière.' },
      es: { title: 'Un solo pago, para siempre', message: 'Premium quita este anuncio.' },
      pt: { title: 'Paga uma vez, fica para sempre', message: 'O Premium remove este anúncio.' },
      pl: { title: 'Płacisz raz, masz na zawsze', message: 'Premium usuwa ten baner.' },
      it: { title: 'Paghi una volta, resta per sempre', message: 'Premium rimuove questo banner.' },
    },
  },
  {
    destination: { type: 'Themes' },
    textByLanguage: {
      en: { title: 'A change of color?', message: 'Try any theme free for 24 hours.' },
      de: { title: 'Lust auf neue Farben?', message: 'Teste jedes Design 24 Stunden gratis.' },
      fr: { title: 'Envie d’autres couleurs\u00A0?', message: 'Chaque thème s’essaie gratuitement 24 heures.' },
      es: { title: '¿Un cambio de color?', message: 'Prueba cualquier tema gratis 24 horas.' },
      pt: { title: 'Que tal outras cores?', message: 'Experimenta qualquer tema grátis por 24 horas.' },
      pl: { title: 'Czas na nowe kolory?', message: 'Wypróbuj dowolny motyw za darmo przez 24 godziny.' },
      it: { title: 'Voglia di altri colori?', message: 'Prova qualsiasi tema gratis per 24 ore.' },
    },
  },
];

/** Rotates daily, so every user sees the same ad on `date`. Undefined when the catalog is empty. */
export function selectBundledAd(date: LocalDate): Ad | undefined {
  return AD_CATALOG[toEpochDay(date) % AD_CATALOG.length];
}

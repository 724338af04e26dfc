/** One figure of the summary page. `value` is absent when nothing was logged, which differs from 0. */
export type SummaryFact = { label: string; value?: string; detail?: string };

export type FactGroup = { id: 'status' | 'cycles' | 'bleeding' | 'pain'; title: string; facts: SummaryFact[] };
